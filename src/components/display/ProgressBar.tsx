import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type Tone, tones } from '../../theme';

type Props = {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
  accessibilityLabel: string;
};

export function ProgressBar({ fraction, tone = 'info', accessibilityLabel }: Props): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round },
});
