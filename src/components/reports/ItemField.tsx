import { type ReactElement, useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { useReportForm } from '../../hooks/reports/useReportForm';
import type { ReportItem } from '../../types/api';
import { getWarning, validateField } from '../../utils/reportValidation';
import { Field } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { ChoiceInput } from './ChoiceInput';
import { NotMeasuredToggle } from './NotMeasuredToggle';
import { PrefillChip } from './PrefillChip';

type Props = { item: ReportItem };

function getKeyboardProps(item: ReportItem): TextInputProps {
  switch (item.kind) {
    case 'number':
      return {
        keyboardType: item.isInteger ? 'number-pad' : 'decimal-pad',
        selectTextOnFocus: true,
      };
    case 'phone':
      return { keyboardType: 'phone-pad' };
    case 'paragraph':
      return { multiline: true, placeholder: 'Optional. The customer reads this in the PDF.' };
    default:
      return { autoCorrect: false };
  }
}

/** The input for one report item. It renders only when its own value or messages change. */
export function ItemField({ item }: Props): ReactElement {
  const field = useReportForm((state) => state.fields[item.key]);
  const warning = useReportForm((state) => getWarning(item, state));
  const hasOpenedReview = useReportForm((state) => state.hasOpenedReview);
  const setInput = useReportForm((state) => state.setInput);
  // The "8" on the way to "84" is not reported as too low.
  const [isTyping, setIsTyping] = useState(false);
  const [inputBeforeToggle, setInputBeforeToggle] = useState('');

  const input = field?.input ?? '';
  const isNotMeasured = field?.input === null;
  const showsError = !isTyping && (hasOpenedReview || input !== '');
  const fieldProps = {
    name: item.key,
    labelAccessory: <PrefillChip field={field} />,
    error: showsError ? validateField(item, field).error : undefined,
    warning: isTyping ? undefined : warning,
  };

  function handleSelect(value: string | null): void {
    Keyboard.dismiss();
    setInput(item.key, value);
  }

  function handleToggle(): void {
    setInputBeforeToggle(input);
    handleSelect(isNotMeasured ? inputBeforeToggle : null);
  }

  function handleChangeText(text: string): void {
    setIsTyping(true);
    setInput(item.key, text);
  }

  const toggle = item.isNullable && (
    <NotMeasuredToggle itemLabel={item.label} isChecked={isNotMeasured} onPress={handleToggle} />
  );

  if (item.kind === 'choice') {
    return (
      <Field {...fieldProps} label={item.unit ? `${item.label}, ${item.unit}` : item.label}>
        <ChoiceInput item={item} value={input} onChange={handleSelect} />
        {toggle}
      </Field>
    );
  }
  return (
    <TextField
      {...getKeyboardProps(item)}
      {...fieldProps}
      label={item.label}
      unit={item.unit}
      accessory={toggle}
      value={input}
      onChangeText={handleChangeText}
      onBlur={() => setIsTyping(false)}
    />
  );
}
