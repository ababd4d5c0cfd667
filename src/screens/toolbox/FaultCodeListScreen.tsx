import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/controls/SearchField';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { FaultCodeCard } from '../../components/toolbox/FaultCodeCard';
import { useFaultCodes } from '../../hooks/toolbox/useFaults';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';

export function FaultCodeListScreen({ navigation }: ScreenProps<'FaultCodeList'>): ReactElement {
  const search = useSearch();
  const faultCodes = useFaultCodes(search.query);

  return (
    <Screen>
      <LargeTitleHeader
        title="Fault codes"
        subtitle="What the controller's display means"
        staleSince={faultCodes.staleSince}
      >
        <SearchField search={search} placeholder="Code or fault name" />
      </LargeTitleHeader>
      <ResourceList
        resource={faultCodes}
        search={search}
        getKey={(faultCode) => faultCode.code}
        renderItem={(faultCode) => (
          <FaultCodeCard
            faultCode={faultCode}
            onPress={() => navigation.navigate('FaultCodeDetail', { code: faultCode.code })}
          />
        )}
        emptyState={{
          icon: 'alert-circle-outline',
          title: 'No fault codes yet',
          message: "Ask your administrator to load the controllers' codes.",
          actions: (
            <Button
              label="See common faults"
              variant="secondary"
              onPress={() => navigation.navigate('CommonFaultList')}
            />
          ),
        }}
      />
    </Screen>
  );
}
