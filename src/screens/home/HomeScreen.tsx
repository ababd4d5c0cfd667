import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/display/Banner';
import { TileGrid } from '../../components/display/TileGrid';
import { DueFollowUpsCard } from '../../components/home/DueFollowUpsCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { RecentQualityFiles } from '../../components/home/RecentQualityFiles';
import { ServiceDueCard } from '../../components/home/ServiceDueCard';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueueBanner } from '../../components/queue/QueueBanner';
import { ContinueReportCard } from '../../components/reports/ContinueReportCard';
import { StaleChip } from '../../components/states/StaleChip';
import { useCurrentUser } from '../../context/AccountContext';
import { useHomeSummary } from '../../hooks/home/useHomeSummary';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import { useReportDrafts } from '../../hooks/reports/useReports';
import { listModuleTiles } from '../../navigation/modules';
import type { ScreenProps } from '../../navigation/types';
import { colors, radii } from '../../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const user = useCurrentUser();
  const { data: summary, error, staleSince, refetch } = useHomeSummary();
  const reportDraftCount = useReportDrafts().length;
  const unsentDefectCount = useQueueEntries('createDefect').length;

  const tiles = listModuleTiles(user).map((tile) => ({
    ...tile,
    caption: tile.getStatus?.({ summary, reportDraftCount, unsentDefectCount }) || tile.description,
    onPress: () => navigation.dispatch(CommonActions.navigate(tile.routeName)),
  }));

  return (
    <Screen statusBarStyle="light">
      <HomeHeader summary={summary} />
      <View style={styles.content}>
        <ScrollBody onRefresh={refetch}>
          <QueueBanner />
          {staleSince !== null && (
            <Row>
              <StaleChip staleSince={staleSince} />
            </Row>
          )}
          {error && !summary && (
            <Banner
              icon="refresh"
              tone="error"
              title="Couldn't load the counts"
              message="Tap to try again."
              onPress={() => void refetch()}
            />
          )}
          {user.roles.length === 0 && (
            <Banner
              icon="id-card"
              tone="info"
              title="You have no role yet"
              message="Your modules appear here once your administrator gives you one."
            />
          )}
          <ContinueReportCard />
          {user.roles.includes('inspector') && <RecentQualityFiles />}
          {summary && (
            <>
              <DueFollowUpsCard
                followUps={summary.dueFollowUps}
                totalCount={summary.dueFollowUpCount}
              />
              <ServiceDueCard devices={summary.serviceDueDevices} />
            </>
          )}
          <TileGrid tiles={tiles} />
        </ScrollBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
