import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedResource } from '../../hooks/useResource';
import { colors, radii, shadows, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

type Props = { devices: PagedResource<unknown>; onRecenter?: () => void };

/** Fills the space between the controls and the panel, and lets touches through to the map. */
export function MapOverlay({ devices, onRecenter }: Props): ReactElement {
  return (
    <View style={styles.overlay}>
      {devices.hasMore && (
        <View style={[styles.button, styles.leading]}>
          <Button
            label="Show more"
            icon="add"
            isCompact
            isBusy={devices.isLoadingMore}
            onPress={devices.loadMore}
          />
        </View>
      )}
      {onRecenter && (
        <View style={[styles.button, styles.trailing]}>
          <IconButton
            icon="locate"
            accessibilityLabel="Recentre the map"
            color={colors.primary}
            backgroundColor={colors.surface}
            onPress={onRecenter}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  button: { position: 'absolute', bottom: spacing.md },
  leading: { left: spacing.lg },
  trailing: { right: spacing.lg, borderRadius: radii.round, boxShadow: shadows.control },
});
