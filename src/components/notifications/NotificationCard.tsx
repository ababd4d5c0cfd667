import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { notificationSizes } from '../../theme/monitoring';
import type { Notification } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationCategories';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconBadge } from '../display/IconBadge';
import { Column, Row } from '../layout/Flex';

type Props = { notification: Notification; onPress: () => void };

export function NotificationCard({ notification, onPress }: Props): ReactElement {
  const { category, title, body, read, createdAt } = notification;
  const { label, icon, tone } = NOTIFICATION_CATEGORIES[category];
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconBadge icon={icon} tone={read ? 'neutral' : tone} />
        <Column gap="xs" isFlexible>
          <AppText variant={read ? 'body' : 'label'}>{title}</AppText>
          <AppText color={colors.textSecondary}>{body}</AppText>
          <Row isSpread isWrapping>
            <AppText variant="caption" color={colors.textSecondary}>
              {joinDetails(label, formatDateTime(createdAt))}
            </AppText>
            {!read && (
              <Row gap="xs">
                <View style={styles.unreadDot} />
                <AppText variant="chip" color={colors.primary}>
                  Unread
                </AppText>
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: notificationSizes.unreadDot,
    height: notificationSizes.unreadDot,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
