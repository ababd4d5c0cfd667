import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import type { Presentation } from '../../types/presentation';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusChip({ label, icon, tone }: Presentation): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      <Icon name={icon} size="chip" color={text} />
      <AppText variant="chip" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
