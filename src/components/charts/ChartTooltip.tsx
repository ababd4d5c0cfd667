import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../display/AppText';

type Props = {
  text: string;
  /** The cursor's position as a fraction of the chart's width. */
  positionFraction: number;
};

/** Two spacers share the free width, which keeps the tooltip over the cursor and inside the chart. */
export function ChartTooltip({ text, positionFraction }: Props): ReactElement {
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: positionFraction }} />
      <View style={styles.tooltip}>
        <AppText variant="chip" color={colors.textInverse}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - positionFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceInverse,
  },
});
