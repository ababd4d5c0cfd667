import { useField } from 'formik';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** A TextField bound to the enclosing Form's value `name`. */
export function FormTextField(props: Props): ReactElement {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(props.name);
  return (
    <TextField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      // An empty field is reported at submit, so that passing through it shifts nothing.
      onBlur={() => void setTouched(touched || value !== '', false)}
    />
  );
}
