import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MediaVariant, useMediaSource } from '../../hooks/media/useMediaSource';
import { colors, radii, tones } from '../../theme';
import { mediaSizes } from '../../theme/media';
import type { MediaItem } from '../../types/media';
import { formatVideoDuration, getMediaKey } from '../../utils/media';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

type Props = {
  item: MediaItem;
  /** `fill` fills the parent and loads the full photo. */
  size?: keyof typeof mediaSizes.thumbnail | 'fill';
};

function PhotoLayer({
  item,
  variant,
}: {
  item: MediaItem;
  variant: MediaVariant;
}): ReactElement | null {
  const { source, reportFailure } = useMediaSource(item, variant);
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={getMediaKey(item)}
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A photo or video from this phone or the server. Decorative: the enclosing control names it. */
export function MediaThumbnail({ item, size = 'regular' }: Props): ReactElement {
  const isFilling = size === 'fill';
  const iconSize = isFilling ? 'illustration' : 'large';
  const sizeStyle = isFilling
    ? styles.filling
    : { width: mediaSizes.thumbnail[size], height: mediaSizes.thumbnail[size] };

  if (item.kind === 'video') {
    return (
      <View aria-hidden style={[styles.frame, styles.video, sizeStyle]}>
        <Icon name="play-circle" size={iconSize} color={colors.textInverse} />
        <AppText variant="chip" color={colors.textInverse} allowFontScaling={false}>
          {item.durationSeconds ? formatVideoDuration(Math.max(item.durationSeconds, 1)) : 'Video'}
        </AppText>
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, sizeStyle]}>
      <Icon name="image" size={iconSize} color={tones.neutral.solid} />
      {/* Below the full photo, the thumbnail shows sooner and is often the only one cached. */}
      <PhotoLayer item={item} variant="thumbnail" />
      {isFilling && <PhotoLayer item={item} variant="full" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
  filling: { flex: 1, borderRadius: radii.card },
  video: { backgroundColor: colors.surfaceInverse },
});
