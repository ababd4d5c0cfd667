import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReportDrafts } from '../../hooks/reports/useReports';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { Column, Row } from '../layout/Flex';
import { DraftProgress } from './DraftProgress';

/** Resumes the most recently changed draft. Renders nothing without one. */
export function ContinueReportCard(): ReactElement | null {
  const navigation = useNavigation();
  const [draft] = useReportDrafts();
  if (!draft) return null;

  const { device, fields } = draft.content;
  return (
    <Card
      onPress={() => navigation.navigate('ReportForm', { deviceId: device.id, reportId: draft.id })}
    >
      <Row gap="md">
        <IconBadge icon="create" tone="orange" />
        <Column gap="xxs" isFlexible>
          <AppText variant="label">{joinDetails('Continue report', device.serialNo)}</AppText>
          <DraftProgress fields={fields} />
        </Column>
        <Icon name="chevron-forward" size="small" color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
