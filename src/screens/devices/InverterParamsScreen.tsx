import type { ReactElement } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { MessageState } from '../../components/states/MessageState';
import { ResourceList } from '../../components/states/ResourceList';
import {
  InverterParamRow,
  InverterTableHeader,
  InverterTableSkeleton,
} from '../../components/telemetry/InverterTable';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useInverterParams } from '../../hooks/telemetry/useTelemetry';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import { hasProblemCode } from '../../services/apiError';
import { colors } from '../../theme';
import { formatShortDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { containsAllWords } from '../../utils/wordSearch';

export function InverterParamsScreen({ route }: ScreenProps<'InverterParams'>): ReactElement {
  const { deviceId } = route.params;
  const search = useSearch();
  const device = useDeviceSummary(deviceId).data;
  const params = useInverterParams(deviceId);
  const matches = params.data?.filter(({ code, name }) =>
    containsAllWords([code, name], search.query),
  );
  const lastUpdateTime = Math.max(
    0,
    ...(params.data ?? []).map(({ updatedAt }) => Date.parse(updatedAt)),
  );

  if (hasProblemCode(params.error, 'not_new_series')) {
    return (
      <Screen>
        <LargeTitleHeader title="Inverter parameters" subtitle={device?.serialNo} />
        <MessageState
          icon="pulse"
          tone="neutral"
          title="Not a new-series compressor"
          message="Only new-series compressors report inverter parameters."
        />
      </Screen>
    );
  }

  return (
    <Screen backgroundColor={colors.surface}>
      <LargeTitleHeader
        title="Inverter parameters"
        subtitle={joinDetails(
          device?.serialNo,
          lastUpdateTime > 0 && `Updated ${formatShortDateTime(lastUpdateTime)}`,
          'Read-only',
        )}
        staleSince={params.staleSince}
      >
        <SearchField search={search} placeholder="Code or name" />
      </LargeTitleHeader>
      {Boolean(matches?.length) && <InverterTableHeader />}
      <ResourceList
        resource={{ ...params, data: matches }}
        search={search}
        skeleton={<InverterTableSkeleton />}
        getKey={(param) => param.code}
        renderItem={(param) => <InverterParamRow param={param} lastUpdateTime={lastUpdateTime} />}
        emptyState={{
          icon: 'pulse',
          tone: 'violet',
          title: 'No parameters yet',
          message:
            "They appear once this compressor's gateway sends them. Pull down to check again.",
        }}
      />
    </Screen>
  );
}
