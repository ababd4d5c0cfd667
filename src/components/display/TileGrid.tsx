import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import type { Presentation } from '../../types/presentation';
import { Touchable } from '../controls/Touchable';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export type Tile = Presentation & { caption: string; onPress: () => void };

type Props = { tiles: Tile[] };

export function TileGrid({ tiles }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, caption, icon, tone, onPress }) => (
        <View key={label} style={styles.cell}>
          <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
            <IconBadge icon={icon} tone={tone} isSolid />
            <View>
              <AppText variant="row">{label}</AppText>
              <AppText variant="caption" color={tones[tone].text}>
                {caption}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, borderRadius: radii.tile },
});
