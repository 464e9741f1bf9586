import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_CONTACTS } from '@schemas/customer';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import type { CardForm, ContactList } from '@/services/inbox/card-form';

interface ContactFieldsProps {
  control: Control<CardForm, unknown, CardForm>;
  list: ContactList;
}

export function ContactFields({ control, list }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const kind = t(`form.${list}.label`);
  return (
    <Card>
      {fields.map(({ id }, index) => {
        const label = index === 0 ? kind : `${kind} ${index + 1}`;
        return (
          <FormField
            key={id}
            control={control}
            name={`${list}.${index}.value`}
            label={label}
            invalidText={t(`form.${list}.invalid`)}
            inputMode={list === 'phones' ? 'tel' : 'email'}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              <IconButton
                icon={IconTrash}
                size="md"
                tone="muted"
                label={t('form.remove', { label })}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {fields.length < MAX_CONTACTS && (
        <Button
          compact
          variant="tinted"
          icon={IconPlus}
          label={t(`form.${list}.add`)}
          onPress={() => append({ value: '' })}
        />
      )}
    </Card>
  );
}
