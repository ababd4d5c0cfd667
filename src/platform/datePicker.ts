import type { ComponentType } from 'react';

/** All dates are YYYY-MM-DD. */
export type DatePickerProps = {
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
};

/** A modal date picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
