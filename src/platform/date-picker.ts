import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}

/** A labelled field that opens the system's calendar. */
export type DatePicker = ComponentType<DatePickerProps>;
