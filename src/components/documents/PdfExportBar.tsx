import type { ReactElement } from 'react';
import { usePdfExport } from '../../hooks/documents/usePdfExport';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { BottomBar } from '../layout/BottomBar';

type Props = { localPath: string; fileName: string };

export function PdfExportBar({ localPath, fileName }: Props): ReactElement {
  const { pendingAction, startExport } = usePdfExport(localPath, fileName);
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          label="Print"
          icon="print"
          variant="secondary"
          isBusy={pendingAction === 'print'}
          isDisabled={pendingAction === 'share'}
          onPress={() => startExport('print')}
        />
        <Button
          label="Share"
          icon="share-outline"
          isBusy={pendingAction === 'share'}
          isDisabled={pendingAction === 'print'}
          onPress={() => startExport('share')}
        />
      </ButtonRow>
    </BottomBar>
  );
}
