import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser, usePermission } from '../../context/AccountContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useNow } from '../../hooks/useNow';
import { brandGradient, colors, radii, spacing } from '../../theme';
import type { HomeSummary } from '../../types/api';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Row } from '../layout/Flex';
import { FleetCounts } from './FleetCounts';
import { ScanButton } from './ScanButton';

type Props = { summary: HomeSummary | undefined };

function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ summary }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const canReadDevices = usePermission('devices.read');
  const isNarrowScreen = useIsNarrowScreen();
  const now = useNow();
  const unreadCount = summary?.unreadNotificationCount ?? 0;

  return (
    <LinearGradient
      {...brandGradient}
      style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
    >
      <Row>
        <Touchable
          aria-label={`Profile: ${user.name}`}
          onPress={() => navigation.navigate('Profile')}
          style={styles.profileButton}
        >
          <Avatar name={user.name} />
          <View style={styles.greeting}>
            <AppText variant="caption" color={colors.textInverse} numberOfLines={1}>
              {getGreeting(now)}
            </AppText>
            <AppText
              variant={isNarrowScreen ? 'row' : 'section'}
              color={colors.textInverse}
              numberOfLines={1}
            >
              {user.name}
            </AppText>
          </View>
        </Touchable>
        {canReadDevices && <ScanButton />}
        <IconButton
          icon="notifications"
          accessibilityLabel={
            unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'
          }
          color={colors.textInverse}
          backgroundColor={colors.lightOverlay}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('NotificationList')}
        />
      </Row>
      {canReadDevices && <FleetCounts summary={summary} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // The bottom padding includes the area that the content's rounded corners overlap.
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + radii.sheet,
  },
  profileButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greeting: { flex: 1 },
});
