import type { ReactElement } from 'react';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { FaultAdvice } from '../../components/toolbox/FaultAdvice';
import { RemovedEntryState } from '../../components/toolbox/RemovedEntryState';
import { useCommonFault } from '../../hooks/toolbox/useFaults';
import type { ScreenProps } from '../../navigation/types';

export function CommonFaultDetailScreen({ route }: ScreenProps<'CommonFaultDetail'>): ReactElement {
  const resource = useCommonFault(route.params.faultId);
  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={resource.data?.symptom ?? 'Common fault'}
        subtitle="General guidance. The manual comes first."
        staleSince={resource.staleSince}
      />
      <ResourceContent resource={resource}>
        {(fault) =>
          fault ? (
            <FaultAdvice
              causes={fault.causes}
              stepsTitle="What to check"
              steps={fault.checks}
              onRefresh={resource.refetch}
            />
          ) : (
            <RemovedEntryState title="Fault not found" listRouteName="CommonFaultList" />
          )
        }
      </ResourceContent>
    </Screen>
  );
}
