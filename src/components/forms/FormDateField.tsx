import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { formatDate, getToday } from '../../utils/dates';
import { PickerField } from './PickerField';

type Props = {
  name: string;
  label: string;
  hint?: string;
  minimumDate?: string;
  maximumDate?: string;
  isOptional?: boolean;
};

/** Binds the form value `name`, a YYYY-MM-DD date or '', to the platform's date picker. */
export function FormDateField({
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
  isOptional = false,
}: Props): ReactElement {
  const { DatePicker } = usePlatform();
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(date: string): void {
    setIsPickerOpen(false);
    void setValue(date);
  }

  return (
    <>
      <PickerField
        name={name}
        label={label}
        hint={hint}
        error={touched ? error : undefined}
        icon="calendar-outline"
        placeholder="Choose a date"
        valueText={value && formatDate(value)}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional ? () => void setValue('') : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value || getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
