import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../theme';
import type { IconName } from '../../types/presentation';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './InputBox';

type Props = FieldProps & {
  icon: IconName;
  placeholder: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  onPress: () => void;
  onClear?: () => void;
};

/** A field whose value is chosen in a picker instead of typed. */
export function PickerField({
  icon,
  placeholder,
  valueText,
  onPress,
  onClear,
  ...fieldProps
}: Props): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, Boolean(fieldProps.error) && styles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${valueText || placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <Icon name={icon} size="small" color={colors.textSecondary} />
          <AppText variant="bodyLarge" color={valueText ? colors.text : colors.textSecondary}>
            {valueText || placeholder}
          </AppText>
        </Touchable>
        {onClear && valueText !== '' && (
          <IconButton
            icon="close"
            color={colors.textSecondary}
            accessibilityLabel={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  invalidBox: { borderColor: tones.error.solid },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
});
