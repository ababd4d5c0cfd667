import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import type { OptionKind } from '../../hooks/commissioning/useCommissioning';
import type { CommissioningOption } from '../../types/api';
import { PickerField } from '../forms/PickerField';
import { OPTION_KINDS, OptionPicker } from './OptionPicker';

type Props = { name: string; label: string; kind: OptionKind; hint?: string; isOptional?: boolean };

/** Binds the form value `name` to a searchable list of customers or engineers. */
export function OptionField({ kind, isOptional = false, ...fieldProps }: Props): ReactElement {
  const [{ value }, { error, touched }, { setValue }] = useField<CommissioningOption | null>(
    fieldProps.name,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(option: CommissioningOption): void {
    setIsPickerOpen(false);
    void setValue(option);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={OPTION_KINDS[kind].icon}
        placeholder={OPTION_KINDS[kind].title}
        valueText={value?.name ?? ''}
        error={touched ? error : undefined}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional ? () => void setValue(null) : undefined}
      />
      {isPickerOpen && (
        <OptionPicker kind={kind} onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
