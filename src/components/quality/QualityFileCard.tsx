import type { ReactElement } from 'react';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { FileView, StageView } from '../../sync/qualityFileView';
import { colors, tones } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import {
  countPhotographedComponents,
  describeStageProgress,
  QUALITY_STAGES,
} from '../../utils/qualityStages';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Icon } from '../display/Icon';
import { ProgressBar } from '../display/ProgressBar';
import { Column, Row } from '../layout/Flex';
import { FileStatusChip } from './FileStatusChip';

type Props = { file: FileView; onPress: () => void };

function StageProgress({ stage }: { stage: StageView }): ReactElement {
  const { label, title } = QUALITY_STAGES[stage.stage];
  const isComplete = stage.status === 'complete';
  return (
    <Column gap="xs" isFlexible>
      <ProgressBar
        accessibilityLabel={title}
        fraction={countPhotographedComponents(stage) / stage.components.length}
        tone={isComplete ? 'success' : 'info'}
      />
      <Row gap="xxs">
        {isComplete && <Icon name="checkmark-circle" size="chip" color={tones.success.text} />}
        <AppText variant="chip" color={isComplete ? tones.success.text : colors.textSecondary}>
          {isComplete ? label : describeStageProgress(stage)}
        </AppText>
      </Row>
    </Column>
  );
}

export function QualityFileCard({ file, onPress }: Props): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card onPress={onPress}>
      <CardHeader
        icon={isNarrowScreen ? undefined : 'ribbon'}
        tone={file.status === 'complete' ? 'success' : 'violet'}
        title={file.serialNo}
        subtitle={joinDetails(file.model, formatDateTime(file.updatedAt))}
        accessory={<FileStatusChip file={file} />}
      />
      <Row align="flex-start">
        {file.stages.map((stage) => (
          <StageProgress key={stage.stage} stage={stage} />
        ))}
      </Row>
    </Card>
  );
}
