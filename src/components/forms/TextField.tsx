import { type ReactElement, use, useRef } from 'react';
import type { TextInput } from 'react-native';
import { tones } from '../../theme';
import { Field, type FieldProps } from './Field';
import { FieldRegistryContext } from './fieldRegistry';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'onFocus'>;

function getBorderColor(error?: string, warning?: string): string | undefined {
  if (error) return tones.error.solid;
  return warning ? tones.warning.solid : undefined;
}

export function TextField({
  name,
  label,
  labelAccessory,
  error,
  warning,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const registry = use(FieldRegistryContext);
  const inputRef = useRef<TextInput>(null);

  return (
    <Field {...{ name, label, labelAccessory, error, warning, hint, inputRef }}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        borderColor={getBorderColor(error, warning)}
        // On iOS number pads, which have no return key, returnKeyType adds a toolbar with that key.
        returnKeyType={inputProps.multiline ? 'default' : 'next'}
        submitBehavior={inputProps.multiline ? 'newline' : 'submit'}
        onSubmitEditing={inputProps.multiline ? undefined : () => registry?.focusNextField(name)}
        onFocus={() => registry?.revealFirstField([name])}
        {...inputProps}
      />
    </Field>
  );
}
