import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing, tones } from '../../theme';
import { mediaSizes } from '../../theme/media';
import type { MediaKind } from '../../types/api';
import type { MediaItem } from '../../types/media';
import { getMediaKey, getMediaLabel } from '../../utils/media';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { MediaGallery } from './MediaGallery';
import { MediaThumbnail } from './MediaThumbnail';

type Props<Item> = {
  /** What the media shows. It titles the gallery and completes "Add photo of …". */
  subject: string;
  items: Item[];
  /** What the empty slot adds. */
  kind?: MediaKind;
  isBusy?: boolean;
  /** Marks the empty slot as an error. */
  isMissing?: boolean;
  /** Omit it to hide the empty slot, when the record is full or read-only. */
  onAdd?: () => void;
  onRemove?: (item: Item) => unknown;
};

/** Thumbnails that open the gallery, followed by an empty slot that adds another. */
export function PhotoSlots<Item extends MediaItem>({
  subject,
  items,
  kind = 'photo',
  isBusy = false,
  isMissing = false,
  onAdd,
  onRemove,
}: Props<Item>): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const slotColor = isMissing ? tones.error.solid : colors.primary;

  return (
    <View style={styles.slots}>
      {items.map((item, index) => (
        <Touchable
          key={getMediaKey(item)}
          aria-label={`${getMediaLabel(item, items)} of ${subject}`}
          onPress={() => setOpenIndex(index)}
        >
          <MediaThumbnail item={item} />
        </Touchable>
      ))}
      {onAdd && (
        <Touchable
          aria-label={`Add ${kind} of ${subject}`}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => onAdd()}
          style={[styles.emptySlot, { borderColor: slotColor }]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={slotColor} />
          ) : (
            <Icon
              name={kind === 'photo' ? 'camera-outline' : 'videocam-outline'}
              size="large"
              color={slotColor}
            />
          )}
        </Touchable>
      )}
      {openIndex !== null && openIndex < items.length && (
        <MediaGallery
          title={subject}
          items={items}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  emptySlot: {
    width: mediaSizes.thumbnail.regular,
    height: mediaSizes.thumbnail.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderStyle: 'dashed',
    backgroundColor: colors.surface,
  },
});
