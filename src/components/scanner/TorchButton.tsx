import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { IconButton } from '../controls/IconButton';

type Props = { isOn: boolean; onChange: (isOn: boolean) => void };

export function TorchButton({ isOn, onChange }: Props): ReactElement {
  return (
    <IconButton
      icon="flashlight"
      accessibilityLabel={isOn ? 'Turn the torch off' : 'Turn the torch on'}
      color={isOn ? colors.text : colors.textInverse}
      backgroundColor={isOn ? colors.surface : colors.lightOverlay}
      onPress={() => onChange(!isOn)}
    />
  );
}
