import { type ComponentProps, type ReactElement, useState } from 'react';
import { colors } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { FormTextField } from './FormTextField';

const MAX_PASSWORD_LENGTH = 256;

export function FormPasswordField(props: ComponentProps<typeof FormTextField>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? 'Hide characters' : 'Show characters'}
          color={colors.textSecondary}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
