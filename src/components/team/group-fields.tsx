import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { MAX_GROUP_NAME } from '@schemas/team-chat';
import { ColleaguePicker } from '@/components/ui/colleague-picker';
import { FormField } from '@/components/ui/form-field';

export function GroupNameField<Values extends FieldValues, Parsed>(
  props: TextInputProps & { control: Control<Values, unknown, Parsed>; name: Path<Values> },
): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <FormField
      label={t('group.name')}
      invalidText={t('group.nameRule', { most: MAX_GROUP_NAME })}
      enterKeyHint="done"
      {...props}
    />
  );
}

interface MemberPickerProps {
  value: string[];
  onChange: (memberIds: string[]) => void;
  excludedIds?: string[];
}

export function MemberPicker({ value, onChange, excludedIds }: MemberPickerProps): ReactElement {
  return (
    <ColleaguePicker
      role="checkbox"
      selectedIds={value}
      excludedIds={excludedIds}
      onPick={({ id }) =>
        onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
      }
    />
  );
}
