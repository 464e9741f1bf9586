import type { ComponentProps, VNode } from 'preact';

const PATHS = {
  chat: 'M7 4h10a4 4 0 0 1 4 4v6a4 4 0 0 1-4 4h-5l-5 3v-3a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM8 9h8M8 13h5',
  close: 'M6 6l12 12M18 6L6 18',
  send: 'M12 19V5M6 11l6-6 6 6',
  attach: 'M16 8l-6 6a1.4 1.4 0 0 0 2 2l7-7a3.5 3.5 0 0 0-5-5l-8 8a5.3 5.3 0 0 0 7.5 7.5L20 13',
  file: 'M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zM13 3v6h6',
  reply: 'M9 6l-5 5 5 5M4 11h10a6 6 0 0 1 6 6v1',
  more: 'M5 11.5v1M12 11.5v1M19 11.5v1',
};

export function Icon({ name }: { name: keyof typeof PATHS }): VNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={PATHS[name]} />
    </svg>
  );
}

type IconButtonProps = { icon: keyof typeof PATHS; label: string } & ComponentProps<'button'>;

export function IconButton({ icon, label, ...button }: IconButtonProps): VNode {
  return (
    <button type="button" class="round" aria-label={label} title={label} {...button}>
      <Icon name={icon} />
    </button>
  );
}
