import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { colors, radii, shadows, spacing } from '../../theme';
import { notificationSizes } from '../../theme/monitoring';
import type { Notification } from '../../types/api';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationCategories';
import { formatCount } from '../../utils/numbers';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconBadge } from '../display/IconBadge';
import { Column } from '../layout/Flex';

type Props = {
  notification: Notification;
  /** The number of notifications that arrived together with `notification`. */
  additionalCount: number;
  onPress: () => void;
  onDismiss: () => void;
};

export function NotificationBanner({
  notification,
  additionalCount,
  onPress,
  onDismiss,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useEntryAnimation(-notificationSizes.bannerSlide, 0);
  const { title, body, category } = notification;
  const { icon, tone } = NOTIFICATION_CATEGORIES[category];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      style={[styles.banner, { top: insets.top + spacing.sm, transform: [{ translateY }] }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <IconBadge icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} numberOfLines={2}>
            {body}
          </AppText>
          {additionalCount > 0 && (
            <AppText variant="chip" color={colors.primary}>
              {formatCount(additionalCount, 'more notification')}
            </AppText>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        accessibilityLabel="Dismiss notification"
        color={colors.textSecondary}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
