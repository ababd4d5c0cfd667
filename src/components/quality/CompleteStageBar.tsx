import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useStageActions } from '../../hooks/quality/useStageActions';
import type { RootNavigation } from '../../navigation/types';
import type { FileView, StageView } from '../../sync/qualityFileView';
import type { QualityStageName } from '../../types/api';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { BottomBar } from '../layout/BottomBar';
import { ConfirmSheet } from '../layout/ConfirmSheet';

type Props = { file: FileView; stage: StageView; onSelectStage: (stage: QualityStageName) => void };

export function CompleteStageBar({ file, stage, onSelectStage }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { reopenStage } = useStageActions(file, stage);
  const [isConfirming, setIsConfirming] = useState(false);
  const openStage = file.stages.find(({ status }) => status === 'open');

  return (
    <BottomBar>
      <ButtonRow>
        <Button
          label="Reopen"
          icon="lock-open"
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
        {openStage ? (
          <Button
            label="Next stage"
            trailingIcon="arrow-forward"
            onPress={() => onSelectStage(openStage.stage)}
          />
        ) : (
          <Button label="Scan next" icon="scan" onPress={() => navigation.replace('QualityScan')} />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title="Reopen this stage?"
          message="Its photos and note can be changed again. The file records that you reopened it."
          confirmLabel="Reopen stage"
          onConfirm={reopenStage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}
