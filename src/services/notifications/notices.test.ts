import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createI18n } from '@/lib/i18n';
import { testAccount } from '../../../test/support/account';
import { startNotices } from './notices';
import { raiseTeamNotices } from './team-notices';

const notice = { type: 'message', userId: 'anna', kind: 'team', conversationId: 'chat' };

function start({ gateway }) {
  const phone: any = { shown: [], inFront: true, dismiss: vi.fn(async () => {}) };
  const account: any = {
    ...testAccount(),
    i18n: createI18n('ru'),
    settings: { store: createStore(() => ({ language: 'ru' })) },
    platform: {
      push: gateway ? { onMessage: (handler) => void (phone.push = handler) } : null,
      foreground: { isActive: () => phone.inFront },
      notifications: {
        show: async (shown) => phone.shown.push(shown),
        dismiss: phone.dismiss,
        onTap: (handler) => void (phone.tap = handler),
      },
    },
  };
  const notices = startNotices(account);
  const store = createStore<any>(() => ({ items: [], source: 'none' }));
  raiseTeamNotices(account, {
    notices,
    chats: { store },
    markers: { seen: createStore(() => ({})) },
    directory: createStore<any>(() => ({ byId: new Map([['boris', { displayName: 'Борис' }]]) })),
  });
  const list = (source, ...items) => store.setState({ source, items });
  return { account, phone, notices, list };
}

const chat = (lastMessageAt, { authorId = 'boris', ...rest }: any = {}) => ({
  id: 'chat',
  name: 'Продажи',
  lastMessageAt,
  unread: { anna: 1 },
  preview: { messageId: `m${lastMessageAt}`, authorId, text: '', attachmentType: 'image' },
  ...rest,
});

describe('with a gateway', () => {
  it('shows a push unless its chat is on screen, and the listener adds nothing', () => {
    const { phone, notices, list } = start({ gateway: true });
    const leave = notices.onScreen(['chat']);
    expect(phone.dismiss).toHaveBeenCalledWith('chat');
    phone.push({ ...notice, body: 'watched' });
    phone.push({ ...notice, body: 'elsewhere', conversationId: 'other' });
    phone.inFront = false;
    phone.push({ ...notice, body: 'locked' });
    phone.inFront = true;
    leave();
    phone.push({ ...notice, body: 'left' });
    list('server', chat(1));
    list('server', chat(2));
    expect(phone.shown.map(({ body }) => body)).toEqual(['elsewhere', 'locked', 'left']);
  });

  it('drops a push or a tap that is meant for another account', () => {
    const { phone, notices } = start({ gateway: true });
    phone.push({ ...notice, userId: 'boris' });
    phone.tap({ ...notice, userId: 'boris' });
    expect([phone.shown, notices.tapped.getState().notice]).toEqual([[], null]);
    phone.tap(notice);
    expect(notices.tapped.getState().notice).toBe(notice);
  });
});

describe('with no gateway', () => {
  it('announces each new message of a colleague once, in the user’s language', () => {
    const { phone, list } = start({ gateway: false });
    list('server', chat(1));
    list('server', chat(2));
    list('server', chat(2, { typing: { boris: 3 } }));
    list('server', chat(3, { authorId: 'anna' }));
    list('server', chat(4, { unread: {} }));
    expect(phone.shown).toEqual([
      { ...notice, messageId: 'm2', title: 'Продажи', body: 'Борис: Фото' },
    ]);
  });

  it('shows nothing that is still on its way when the session ends', async () => {
    const { account, phone, list } = start({ gateway: false });
    list('server', chat(1));
    await account.close();
    list('server', chat(2));
    expect(phone.shown).toEqual([]);
  });

  it('announces what came while the app was not running, in a new chat too', () => {
    const { phone, list } = start({ gateway: false });
    list('saved', chat(1), chat(1, { id: 'quiet' }));
    list('server', chat(3, { id: 'new' }), chat(2), chat(1, { id: 'quiet' }));
    expect(phone.shown.map(({ conversationId }) => conversationId)).toEqual(['new', 'chat']);
  });
});
