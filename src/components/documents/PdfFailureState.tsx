import type { ReactElement } from 'react';
import type { ViewerFailure } from '../../pdfViewer/messages';
import { Button } from '../controls/Button';
import { MessageState } from '../states/MessageState';

type Props = { reason: ViewerFailure; onRestart: () => void; onDownloadAgain: () => void };

export function PdfFailureState({ reason, onRestart, onDownloadAgain }: Props): ReactElement {
  switch (reason) {
    case 'damaged_file':
      return (
        <MessageState
          icon="document-outline"
          tone="error"
          title="Couldn't read this document"
          message="The file may be damaged. If a new download doesn't help, tell your administrator."
          actions={
            <Button label="Download again" icon="cloud-download" onPress={onDownloadAgain} />
          }
        />
      );
    case 'password_required':
      return (
        <MessageState
          icon="lock-closed-outline"
          tone="neutral"
          title="This document needs a password"
          message="Share it to another PDF app, or ask your administrator for a copy without a password."
        />
      );
    case 'viewer_crashed':
      return (
        <MessageState
          icon="document-outline"
          tone="error"
          title="The viewer stopped"
          message="This phone may be low on memory or need an update. You can also share the document to another PDF app."
          actions={<Button label="Retry" icon="refresh" onPress={onRestart} />}
        />
      );
  }
}
