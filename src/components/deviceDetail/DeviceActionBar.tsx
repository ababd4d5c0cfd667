import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useReportActionLabel } from '../../hooks/reports/useReports';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { BottomBar } from '../layout/BottomBar';

type Props = { deviceId: string };

export function DeviceActionBar({ deviceId }: Props): ReactElement | null {
  const navigation = useNavigation();
  const canLogDefect = usePermission('defects.write');
  const canStartReport = usePermission('reports.write');
  const reportActionLabel = useReportActionLabel(deviceId);
  // With icons, the buttons would stack on a narrow screen.
  const hasIcons = !useIsNarrowScreen();
  if (!canLogDefect && !canStartReport) return null;

  return (
    <BottomBar>
      <ButtonRow>
        {canLogDefect && (
          <Button
            label="Log defect"
            icon={hasIcons ? 'camera' : undefined}
            variant="secondary"
            onPress={() => navigation.navigate('DefectForm', { deviceId })}
          />
        )}
        {canStartReport && (
          <Button
            label={reportActionLabel}
            icon={hasIcons ? 'document-text' : undefined}
            onPress={() => navigation.navigate('ReportForm', { deviceId })}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
