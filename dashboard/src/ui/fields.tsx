import { IconEye, IconEyeOff } from '@tabler/icons-react';
import { useId, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReasonText } from '../lib/reason-text';
import { IconButton } from './button';
import { Select, type Option } from './select';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Shown when the value is wrong and its schema gives no reason. */
  invalidText?: string;
}

type Props<Values extends FieldValues, Tag extends 'input' | 'textarea'> = FieldProps<Values> &
  Omit<ComponentProps<Tag>, 'name'>;

/** Returns the props for a field's control, and what puts its label, hint and error around it. */
function useField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  invalidText,
  ...rest
}: FieldProps<Values>): [ControllerRenderProps<Values>, (control: ReactNode) => ReactElement] {
  const id = useId();
  const reasonText = useReasonText();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const missing = field.value === '' && error?.type !== 'refused';
  const reason = error && (missing ? 'required' : error.message);
  const note = reason ? (reason === 'invalid' && invalidText) || reasonText(reason) : hint;
  const described = { id, 'aria-invalid': !!error, 'aria-describedby': note && `${id}-note` };

  return [
    { ...rest, ...field, ...described },
    (input) => (
      <div className="field">
        <label htmlFor={id} className="label">
          {label}
        </label>
        <div className="input-box">{input}</div>
        {note && (
          <p id={`${id}-note`} className={error ? 'hint error' : 'hint'} aria-live="polite">
            {note}
          </p>
        )}
      </div>
    ),
  ];
}

const VERBATIM = { autoComplete: 'off', autoCapitalize: 'none', spellCheck: false };

export function TextField<Values extends FieldValues>({
  trailing,
  ...props
}: Props<Values, 'input'> & { trailing?: ReactNode }): ReactElement {
  const [input, frame] = useField<Values>(props);
  return frame(
    <>
      <input {...VERBATIM} {...input} />
      {trailing}
    </>,
  );
}

export function PasswordField<Values extends FieldValues>(
  props: Props<Values, 'input'>,
): ReactElement {
  const { t } = useTranslation('account');
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField<Values>
      type={revealed ? 'text' : 'password'}
      // Otherwise a browser fills in the administrator's own password.
      autoComplete="new-password"
      trailing={
        <IconButton
          icon={revealed ? IconEyeOff : IconEye}
          label={t(revealed ? 'signIn.conceal' : 'signIn.reveal')}
          onClick={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}

export function TextAreaField<Values extends FieldValues>(
  props: Props<Values, 'textarea'>,
): ReactElement {
  const [input, frame] = useField<Values>(props);
  return frame(<textarea rows={4} {...VERBATIM} {...input} />);
}

export function SelectField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: Option[] }): ReactElement {
  const [input, frame] = useField<Values>(props);
  return frame(<Select options={options} {...input} />);
}
