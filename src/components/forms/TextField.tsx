import { type ReactElement, use, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { tones } from '../../theme';
import { Field, type FieldProps } from './Field';
import { FieldRegistryContext } from './fieldRegistry';
import { InputBox, type InputBoxProps } from './InputBox';

// Android opens no keyboard for an input that takes the focus before its modal's window has it.
const IS_AUTO_FOCUS_DELAYED = Platform.OS === 'android';
const AUTO_FOCUS_DELAY_MS = 300;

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
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const registry = use(FieldRegistryContext);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus || !IS_AUTO_FOCUS_DELAYED) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Field {...{ name, label, labelAccessory, error, warning, hint, inputRef }}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        autoFocus={autoFocus && !IS_AUTO_FOCUS_DELAYED}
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
