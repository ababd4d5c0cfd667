import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

/** On a narrow screen it omits its label, to leave room for the user's name. */
export function ScanButton(): ReactElement {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Touchable aria-label="Scan" onPress={() => navigation.navigate('Scan')} style={styles.button}>
      <Icon name="scan" size="small" color={colors.primaryDark} />
      {!isNarrowScreen && (
        <AppText variant="label" color={colors.primaryDark}>
          Scan
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
