import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { colors, sizes, spacing } from '../../theme';
import type { MediaItem } from '../../types/media';
import type { IconName } from '../../types/presentation';
import { getMediaKey, getMediaLabel } from '../../utils/media';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { DarkModal } from './DarkModal';
import { GalleryPage } from './GalleryPage';
import { RemovalPanel } from './RemovalPanel';

type Props<Item> = {
  title: string;
  items: Item[];
  initialIndex: number;
  /** Adds a Remove button. The gallery closes when this resolves. */
  onRemove?: (item: Item) => unknown;
  onClose: () => void;
};

/** Full-screen photos and videos: swipe to page, pinch or double-tap to zoom. */
export function MediaGallery<Item extends MediaItem>({
  title,
  items,
  initialIndex,
  onRemove,
  onClose,
}: Props<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Item>>(null);
  const [pageHeight, setPageHeight] = useState<number>();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<Item>();
  const currentItem = items[currentIndex];

  function renderPagingButton(label: string, icon: IconName, index: number): ReactElement {
    return (
      <View style={styles.pagingButton}>
        {items[index] && (
          <IconButton
            icon={icon}
            accessibilityLabel={label}
            color={colors.textInverse}
            backgroundColor={colors.lightOverlay}
            onPress={() => {
              setCurrentIndex(index);
              listRef.current?.scrollToIndex({ index, animated: false });
            }}
          />
        )}
      </View>
    );
  }

  const removeButton = onRemove && currentItem && (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={`Remove ${currentItem.kind}`}
      color={colors.textInverse}
      onPress={() => setItemToRemove(currentItem)}
    />
  );

  return (
    <DarkModal title={title} action={removeButton} onClose={onClose}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={getMediaKey}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.pager}
        renderItem={({ item, index }) => (
          <View style={{ width, height: pageHeight }}>
            <GalleryPage
              item={item}
              label={getMediaLabel(item, items)}
              isCurrent={index === currentIndex}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          </View>
        )}
      />
      <Row isSpread style={styles.footer}>
        {renderPagingButton('Previous', 'chevron-back', currentIndex - 1)}
        <AppText variant="label" color={colors.textInverse} aria-live="polite">
          {`${currentIndex + 1} of ${items.length}`}
        </AppText>
        {renderPagingButton('Next', 'chevron-forward', currentIndex + 1)}
      </Row>
      {itemToRemove && (
        <RemovalPanel
          kind={itemToRemove.kind}
          onConfirm={async () => {
            await onRemove?.(itemToRemove);
            onClose();
          }}
          onCancel={() => setItemToRemove(undefined)}
        />
      )}
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  footer: { padding: spacing.lg },
  pagingButton: { width: sizes.touchTarget, height: sizes.touchTarget },
});
