import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { mediaAspectRatios } from '../../theme/media';
import type { MediaItem } from '../../types/media';
import { getMediaKey, getMediaLabel } from '../../utils/media';
import { Touchable } from '../controls/Touchable';
import { MediaGallery } from './MediaGallery';
import { MediaThumbnail } from './MediaThumbnail';

type Props = { title: string; items: MediaItem[] };

/** Two columns of large tiles that open the gallery. With an odd count the first tile spans both. */
export function MediaGrid({ title, items }: Props): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (items.length === 0) return null;

  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <Touchable
          key={getMediaKey(item)}
          aria-label={getMediaLabel(item, items)}
          onPress={() => setOpenIndex(index)}
          style={[styles.tile, index === 0 && items.length % 2 === 1 && styles.wideTile]}
        >
          <MediaThumbnail item={item} size="fill" />
        </Touchable>
      ))}
      {openIndex !== null && (
        <MediaGallery
          title={title}
          items={items}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '50%', aspectRatio: mediaAspectRatios.regular, padding: spacing.xs },
  wideTile: { width: '100%', aspectRatio: mediaAspectRatios.wide },
});
