import { IconChevronDown } from '@tabler/icons-react';
import type { ComponentProps, ReactElement } from 'react';

export interface Option {
  value: string;
  label: string;
}

/** The browser's own list of choices, to be put in an `input-box`. */
export function Select({
  options,
  ...rest
}: ComponentProps<'select'> & { options: Option[] }): ReactElement {
  return (
    <>
      <select {...rest}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <IconChevronDown aria-hidden size={16} className="chevron" />
    </>
  );
}
