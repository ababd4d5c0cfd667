import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logoImage from '../../../assets/splash-icon.png';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../display/AppText';

const AIRFLOW_PATH = [0, 1, 2, 3, 4, 5]
  .map((lineIndex) => `M0 ${78 + lineIndex * 5}c20 -12 38 2 58 -2s30 -8 42 -20`)
  .join(' ');

/** The mark, name and tagline above the sign-in form. */
export function BrandIntro(): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d={AIRFLOW_PATH} fill="none" stroke={colors.lightOverlay} strokeWidth={0.3} />
        </Svg>
      </View>
      <Image source={logoImage} accessibilityLabel="Plenum logo" style={styles.logo} />
      <AppText role="heading" variant="display" color={colors.textInverse}>
        Plenum
      </AppText>
      <AppText variant="bodyLarge" color={colors.textInverse}>
        Compressor monitoring and service
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  logo: { width: sizes.logo, height: sizes.logo, marginBottom: spacing.xl },
});
