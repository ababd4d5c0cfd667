import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../context/AccountContext';
import { useReportActionLabel } from '../../hooks/reports/useReports';
import type { RootNavigation } from '../../navigation/types';
import { radii, spacing, tones } from '../../theme';
import type { DeviceSummary, Permission } from '../../types/api';
import type { Presentation } from '../../types/presentation';
import { filterPermitted } from '../../utils/permissions';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconBadge } from '../display/IconBadge';
import { Row } from '../layout/Flex';
import { SheetPanel } from '../layout/SheetPanel';
import { UnsentReportBanner } from '../reports/UnsentReportBanner';
import type { FoundDevice } from '../scanner/LookupResult';
import { StaleChip } from '../states/StaleChip';
import { CommissioningBanner } from './CommissioningBanner';
import { DeviceOverview } from './DeviceOverview';
import { MaintenanceBanner } from './MaintenanceBanner';

type DeviceAction = Presentation & {
  permission?: Permission;
  openScreen: (navigation: RootNavigation, device: DeviceSummary) => void;
};

function listActions(reportActionLabel: string): DeviceAction[] {
  return [
    {
      label: 'Monitor',
      icon: 'pulse',
      tone: 'info',
      openScreen: (navigation, { id }) => navigation.navigate('DeviceDetail', { deviceId: id }),
    },
    {
      label: reportActionLabel,
      icon: 'document-text',
      tone: 'orange',
      permission: 'reports.write',
      openScreen: (navigation, { id }) => navigation.navigate('ReportForm', { deviceId: id }),
    },
    {
      label: 'Log defect',
      icon: 'camera',
      tone: 'warning',
      permission: 'defects.write',
      openScreen: (navigation, { id }) => navigation.navigate('DefectForm', { deviceId: id }),
    },
    {
      label: 'Quality file',
      icon: 'ribbon',
      tone: 'violet',
      permission: 'quality.read',
      openScreen: (navigation, { qrCode }) => navigation.navigate('QualityFile', { qrCode }),
    },
    {
      label: 'Manuals',
      icon: 'book',
      tone: 'teal',
      openScreen: (navigation, { model }) => navigation.navigate('ManualList', { model }),
    },
  ];
}

type Props = { found: FoundDevice; onScanAgain: () => void };

/** A scanned device's status, and the actions that the user's roles allow on it. */
export function DeviceActionsPanel({
  found: { device, indexedAt },
  onScanAgain,
}: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const reportActionLabel = useReportActionLabel(device.id);
  const actions = filterPermitted(listActions(reportActionLabel), useCurrentUser());

  return (
    <SheetPanel>
      <DeviceOverview device={device} titleVariant="section" />
      {'lat' in device && <CommissioningBanner device={device} />}
      <MaintenanceBanner dueDate={device.nextMaintenanceAt} />
      <UnsentReportBanner deviceId={device.id} />
      {indexedAt !== null && (
        <Row>
          <StaleChip staleSince={indexedAt} />
        </Row>
      )}
      <Row align="stretch" isWrapping style={styles.actions}>
        {actions.map(({ label, icon, tone, openScreen }) => (
          <Touchable
            key={label}
            onPress={() => openScreen(navigation, device)}
            style={[styles.action, { backgroundColor: tones[tone].tint }]}
          >
            <IconBadge icon={icon} tone={tone} isSolid />
            <AppText variant="label" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Button label="Scan again" icon="scan" variant="secondary" onPress={onScanAgain} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
