import { type CSSProperties, type ReactElement, useRef } from 'react';
import { Button } from '../../src/components/controls/Button';
import { BottomSheet } from '../../src/components/layout/BottomSheet';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { colors, radii, spacing, typography } from '../../src/theme';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  fontFamily: typography.bodyLarge.fontFamily,
  fontSize: typography.bodyLarge.fontSize,
};

export function BrowserDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleDone(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Selected date"
        required
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
      <Button label="Done" onPress={handleDone} />
    </BottomSheet>
  );
}
