import { IconX } from '@tabler/icons-react';
import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SendableForm } from '../lib/forms';
import { Button, IconButton } from './button';
import { Form, SubmitButton } from './form';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open for as long as it is drawn. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current!;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('input, select, textarea')?.focus();
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
      // Browsers close a dialog on the second Escape, whatever the page says.
      onClose={({ currentTarget }) => currentTarget.isConnected && currentTarget.showModal()}
    >
      <header>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={IconX} label={t('close')} onClick={onClose} />
      </header>
      <div className="padded stack">{children}</div>
    </dialog>
  );
}

/** Tells how something ended. */
export function NoticeDialog({ children, ...dialog }: DialogProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <Dialog {...dialog}>
      {children}
      <div className="actions">
        <Button label={t('done')} onClick={dialog.onClose} />
      </div>
    </Dialog>
  );
}

interface FormDialogProps<Values extends FieldValues> extends DialogProps {
  form: SendableForm<Values>;
  submitLabel: string;
  danger?: boolean;
}

/** A form, or with only text in it a confirmation. It stays open until the server has answered. */
export function FormDialog<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  danger,
  onClose,
  children,
}: FormDialogProps<Values>): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  function close(): void {
    if (!isSubmitting && (!isDirty || confirm(t('discard')))) onClose();
  }

  return (
    <Dialog title={title} onClose={close}>
      <Form
        form={form}
        actions={
          <>
            <Button variant="outline" label={t('common:cancel')} onClick={close} />
            <SubmitButton variant={danger ? 'danger' : 'primary'} label={submitLabel} />
          </>
        }
      >
        {children}
      </Form>
    </Dialog>
  );
}
