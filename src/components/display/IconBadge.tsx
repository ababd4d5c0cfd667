import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type Tone, tones } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Icon } from './Icon';

type Props = {
  icon: IconName;
  tone: Tone;
  /** A white icon on a solid circle, instead of a coloured icon on a tinted square. */
  isSolid?: boolean;
};

export function IconBadge({ icon, tone, isSolid = false }: Props): ReactElement {
  const { tint, solid, text } = tones[tone];
  return (
    <View
      style={[styles.badge, isSolid && styles.round, { backgroundColor: isSolid ? solid : tint }]}
    >
      <Icon name={icon} color={isSolid ? colors.textInverse : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.round },
});
