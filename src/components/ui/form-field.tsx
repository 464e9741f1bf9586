import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { InputBox, type InputBoxProps } from './input-box';
import { Text } from './text';

interface FormFieldProps<Values extends FieldValues, Parsed> extends InputBoxProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  /** Shown when the schema refuses the value. An error of type `server` shows its own message. */
  invalidText: string;
}

/** A labelled input of a react-hook-form, with its error beneath it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidText,
  ...input
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detail" weight="medium">
        {input.label}
      </Text>
      <InputBox
        {...input}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={!!error}
      />
      {error && (
        <Text role="alert" variant="detail" tone="danger">
          {error.type === 'server' ? error.message : invalidText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
