import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SendableForm } from '../lib/forms';
import { useLeaveQuestion } from '../lib/leaving';
import { useReasonText } from '../lib/reason-text';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';

interface FormProps<Values extends FieldValues> {
  form: SendableForm<Values>;
  /** The buttons, with the main one last. A failure that names no field shows above them. */
  actions: ReactNode;
  /** What was typed may be left without a question. */
  disposable?: boolean;
  children: ReactNode;
}

/** In a long dialog the buttons are pinned, and what is above them may be out of sight. */
function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function Form<Values extends FieldValues>({
  form,
  actions,
  disposable,
  children,
}: FormProps<Values>): ReactElement {
  const { t } = useTranslation('dashboard');
  const reasonText = useReasonText();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  useLeaveQuestion(isDirty && !disposable ? t('discard') : null);

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          if (!isSubmitting) void form.submit();
        }}
      >
        {children}
        {errors.root?.message && (
          <div ref={reveal}>
            <Banner accent="danger" text={reasonText(errors.root.message)} />
          </div>
        )}
        <div className="actions">{actions}</div>
      </form>
    </FormProvider>
  );
}

export function SubmitButton(props: ButtonProps): ReactElement {
  return <Button type="submit" busy={useFormState().isSubmitting} {...props} />;
}
