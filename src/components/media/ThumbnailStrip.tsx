import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../theme';
import { mediaSizes } from '../../theme/media';
import type { MediaItem } from '../../types/media';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { MediaThumbnail } from './MediaThumbnail';

// As many as fit in a card on the narrowest supported phone.
const MAX_TILE_COUNT = 4;

type Props = { items: MediaItem[] };

/** One row of thumbnails for a list card. The last tile counts those that do not fit. */
export function ThumbnailStrip({ items }: Props): ReactElement | null {
  if (items.length === 0) return null;

  const visibleItems = items.length > MAX_TILE_COUNT ? items.slice(0, MAX_TILE_COUNT - 1) : items;
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Row>
      {/* Keyed by index, so that a recycled row reuses its image views. */}
      {visibleItems.map((item, index) => (
        <MediaThumbnail key={index} item={item} size="small" />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.overflowTile}>
          <AppText variant="row" color={tones.neutral.text}>{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  overflowTile: {
    width: mediaSizes.thumbnail.small,
    height: mediaSizes.thumbnail.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
});
