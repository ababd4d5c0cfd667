import type { ReactElement } from 'react';
import { DefectDetailSkeleton } from '../../components/defects/DefectDetailSkeleton';
import { DefectStatusChip } from '../../components/defects/DefectStatusChip';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/display/Card';
import { InfoRow } from '../../components/display/InfoRow';
import { LinkRow } from '../../components/display/LinkRow';
import { RowGroup } from '../../components/display/RowGroup';
import { Column } from '../../components/layout/Flex';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MediaGrid } from '../../components/media/MediaGrid';
import { RejectionActions } from '../../components/queue/RejectionActions';
import { UploadProgress } from '../../components/queue/UploadProgress';
import { ResourceContent } from '../../components/states/ResourceContent';
import { type DefectItem, useDefect } from '../../hooks/defects/useDefects';
import type { ScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';
import { splitDescription } from '../../utils/defects';
import { joinDetails } from '../../utils/text';

export function DefectDetailScreen({
  navigation,
  route,
}: ScreenProps<'DefectDetail'>): ReactElement {
  const resource = useDefect(route.params.defectId);
  const { data } = resource;

  function renderDefect({ queueEntry, ...defect }: DefectItem): ReactElement {
    const { title, details } = splitDescription(defect.description);
    return (
      <ScrollBody onRefresh={queueEntry ? undefined : resource.refetch}>
        <Card>
          <Column gap="xs">
            <AppText selectable variant="row">
              {title}
            </AppText>
            {details !== '' && (
              <AppText selectable variant="bodyLarge">
                {details}
              </AppText>
            )}
          </Column>
          {queueEntry && <UploadProgress entry={queueEntry} />}
          {queueEntry && (
            <RejectionActions entry={queueEntry} onDiscard={() => navigation.goBack()} />
          )}
        </Card>
        <MediaGrid title={title} items={defect.media} />
        <RowGroup>
          <InfoRow
            icon="person"
            label="Logged by"
            value={joinDetails(defect.authorName, formatDateTime(defect.createdAt))}
          />
          <LinkRow
            icon="speedometer"
            tone="info"
            label="Open device"
            value={defect.model}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId: defect.deviceId })}
          />
        </RowGroup>
      </ScrollBody>
    );
  }

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title="Defect"
        subtitle={joinDetails(data?.serialNo, data?.companyName)}
        accessory={data && <DefectStatusChip defect={data} />}
        staleSince={resource.staleSince}
      />
      <ResourceContent resource={resource} skeleton={<DefectDetailSkeleton />}>
        {renderDefect}
      </ResourceContent>
    </Screen>
  );
}
