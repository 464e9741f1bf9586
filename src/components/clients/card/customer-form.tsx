import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, type Customer } from '@schemas/customer';
import { RefusalError } from '@/api-client/refusal-error';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { FormField } from '@/components/ui/form-field';
import { useRefreshCustomerNumbers } from '@/hooks/use-customer-by-number';
import { useErrorText } from '@/hooks/use-error-text';
import { useWorkspace } from '@/hooks/use-services';
import { Screen } from '@/navigation/screen';
import {
  fieldAtFault,
  formOf,
  formSchema,
  saveCard,
  type CardForm,
} from '@/services/inbox/card-form';
import { ContactFields } from './contact-fields';

interface CustomerFormProps {
  /** Null for a new customer. */
  customer: Customer | null;
  /** A number to put on the card. */
  number?: string;
  onSaved: (customerId: string) => void;
  children?: ReactNode;
}

export function CustomerForm({
  customer,
  number,
  onSaved,
  children,
}: CustomerFormProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { account } = useWorkspace();
  const [errorText, refreshNumbers] = [useErrorText(), useRefreshCustomerNumbers()];
  const [opened] = useState(customer);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema(opened)),
    defaultValues: formOf(opened, number),
  });

  useEffect(() => {
    if (savedId) onSaved(savedId);
  }, [savedId, onSaved]);

  const submit = handleSubmit(async (form) => {
    try {
      setSavedId(await saveCard(account, opened, form));
      refreshNumbers();
    } catch (error) {
      const field = error instanceof RefusalError ? fieldAtFault(form, error.field) : null;
      const fault = { type: 'server', message: errorText(error) };
      setError((field as Path<CardForm> | null) ?? 'root', fault, { shouldFocus: true });
    }
  });
  const failure = formState.errors.root?.message;

  return (
    <Screen
      title={t(opened ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <>
          {failure ? <Banner inset accent="danger" text={failure} /> : null}
          <Button
            label={t('common:save')}
            busy={formState.isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {children}
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          invalidText={t('form.nameMissing')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <ContactFields control={control} list="phones" />
      <ContactFields control={control} list="emails" />
      <LeaveGuard unsaved={formState.isDirty && !savedId} />
    </Screen>
  );
}
