import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DefectItem } from '../../hooks/defects/useDefects';
import { colors, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { splitDescription } from '../../utils/defects';
import { joinDetails } from '../../utils/text';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Flex';
import { ThumbnailStrip } from '../media/ThumbnailStrip';
import { RejectionActions } from '../queue/RejectionActions';
import { UploadProgress } from '../queue/UploadProgress';
import { DefectStatusChip } from './DefectStatusChip';

type Props = { defect: DefectItem; onPress: () => void };

export function DefectCard({ defect, onPress }: Props): ReactElement {
  const { queueEntry } = defect;
  return (
    <Card>
      <Touchable onPress={onPress} hitSlop={spacing.md} style={styles.summary}>
        <Column gap="xxs">
          <Row isSpread align="flex-start">
            <AppText variant="row" numberOfLines={2}>
              {splitDescription(defect.description).title || 'No description yet'}
            </AppText>
            <DefectStatusChip defect={defect} />
          </Row>
          <AppText color={colors.textSecondary}>
            {joinDetails(defect.serialNo, formatDateTime(defect.createdAt))}
          </AppText>
        </Column>
        <ThumbnailStrip items={defect.media} />
        {queueEntry && <UploadProgress entry={queueEntry} />}
      </Touchable>
      {queueEntry && <RejectionActions entry={queueEntry} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
