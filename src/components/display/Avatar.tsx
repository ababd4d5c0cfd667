import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

type Props = { name: string; isLarge?: boolean };

/** The user's initials, for use on the brand gradient. */
export function Avatar({ name, isLarge = false }: Props): ReactElement {
  const diameter = isLarge ? sizes.avatar : sizes.touchTarget;
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <AppText
        variant={isLarge ? 'section' : 'label'}
        color={colors.textInverse}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.lightOverlay,
  },
});
