import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchField } from '../../components/controls/SearchField';
import { DefectCard } from '../../components/defects/DefectCard';
import { DraftReadErrorBanner } from '../../components/drafts/DraftReadErrorBanner';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { QueueBanner } from '../../components/queue/QueueBanner';
import { ResourceList } from '../../components/states/ResourceList';
import { usePermission } from '../../context/AccountContext';
import { type DefectItem, useDefectCounts, useDefects } from '../../hooks/defects/useDefects';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import { useDefectDraftStore } from '../../stores/defectDraftStore';
import { formatCount } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

export function DefectListScreen({ navigation, route }: ScreenProps<'DefectList'>): ReactElement {
  const deviceId = route.params?.deviceId;
  const canWrite = usePermission('defects.write');
  const search = useSearch();
  const defects = useDefects(deviceId, search.query);
  const totalCount = useDefectCounts(deviceId).data?.total;
  const device = useDeviceSummary(deviceId).data;
  const { hasReadError: hasDraftReadError, loadDrafts } = useDefectDraftStore();
  const isEmpty = defects.data?.length === 0 && search.query === '';
  const countText = totalCount ? formatCount(totalCount, 'record') : 'Photos and video of faults';

  function handleAdd(): void {
    navigation.navigate('DefectForm', deviceId === undefined ? undefined : { deviceId });
  }

  function handleOpen({ id, status }: DefectItem): void {
    navigation.navigate(status === 'draft' ? 'DefectForm' : 'DefectDetail', { defectId: id });
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Defects"
        subtitle={joinDetails(device?.serialNo, countText)}
        staleSince={defects.staleSince}
      >
        <QueueBanner />
        {hasDraftReadError && <DraftReadErrorBanner onRetry={loadDrafts} />}
        <SearchField search={search} placeholder="Description, serial or company" />
      </LargeTitleHeader>
      <ResourceList
        resource={defects}
        search={search}
        getKey={(defect) => defect.id}
        renderItem={(defect) => <DefectCard defect={defect} onPress={() => handleOpen(defect)} />}
        emptyState={{
          icon: 'camera-outline',
          title: 'No defects yet',
          message: 'Record a fault with photos and a video. It works without signal too.',
          actions: canWrite && <Button label="Log defect" icon="add" onPress={handleAdd} />,
        }}
      />
      {canWrite && !isEmpty && (
        <FloatingButton accessibilityLabel="Log defect" onPress={handleAdd} />
      )}
    </Screen>
  );
}
