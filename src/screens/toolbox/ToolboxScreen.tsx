import type { ReactElement } from 'react';
import { Banner } from '../../components/display/Banner';
import { type Tile, TileGrid } from '../../components/display/TileGrid';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useCatalogueCounts } from '../../hooks/toolbox/useCatalogueCounts';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/numbers';

export function ToolboxScreen({ navigation }: ScreenProps<'Toolbox'>): ReactElement {
  const { faultCodeCount, commonFaultCount, manualCount } = useCatalogueCounts();
  const isReadyOffline = faultCodeCount !== undefined && commonFaultCount !== undefined;

  const tiles: Tile[] = [
    {
      label: 'Fault codes',
      caption: faultCodeCount ? formatCount(faultCodeCount, 'code') : 'Causes and remedies',
      icon: 'alert-circle',
      tone: 'error',
      onPress: () => navigation.navigate('FaultCodeList'),
    },
    {
      label: 'Common faults',
      caption: commonFaultCount ? formatCount(commonFaultCount, 'symptom') : 'What to check',
      icon: 'build',
      tone: 'orange',
      onPress: () => navigation.navigate('CommonFaultList'),
    },
    {
      label: 'Manuals',
      caption: manualCount ? formatCount(manualCount, 'document') : 'By model',
      icon: 'book',
      tone: 'violet',
      onPress: () => navigation.navigate('ManualList'),
    },
    {
      label: 'Device lookup',
      caption: 'Serial number or scan',
      icon: 'search',
      tone: 'info',
      onPress: () => navigation.navigate('DeviceLookup'),
    },
    {
      label: 'Savings calculator',
      caption: 'Energy and cost',
      icon: 'calculator',
      tone: 'success',
      onPress: () => navigation.navigate('SavingsCalculator'),
    },
  ];

  return (
    <Screen>
      <LargeTitleHeader title="Toolbox" subtitle="Reference and tools for the site" />
      <ScrollBody>
        <TileGrid tiles={tiles} />
        {isReadyOffline && (
          <Banner
            icon="cloud-done"
            tone="neutral"
            title="Works without signal"
            message="Faults and codes are on this phone. A manual stays here once you have opened it."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
