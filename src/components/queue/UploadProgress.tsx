import type { ReactElement } from 'react';
import { useQueueState } from '../../hooks/queue/useQueue';
import { useConnectivityStore } from '../../stores/connectivityStore';
import type { QueueEntry } from '../../sync/queue/types';
import { colors } from '../../theme';
import { formatCount } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../display/ProgressBar';
import { Column } from '../layout/Flex';

type Props = { entry: QueueEntry };

/** How many of an entry's files the server has. Renders nothing without files or after a rejection. */
export function UploadProgress({ entry }: Props): ReactElement | null {
  const { attachments, uploadedPaths } = entry;
  const unsentAttachments = attachments.filter(({ id }) => uploadedPaths[id] === undefined);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const isSending = useQueueState((state) => state.sendingEntryId === entry.id);
  const activeFraction = useQueueState(({ activeUpload }) =>
    activeUpload && activeUpload.attachmentId === unsentAttachments[0]?.id
      ? activeUpload.fraction
      : 0,
  );
  if (attachments.length === 0 || entry.rejection) return null;

  const sentCount = attachments.length - unsentAttachments.length;
  const noun = attachments.every(({ kind }) => kind === 'photo') ? 'photo' : 'file';
  return (
    <Column gap="xs">
      <ProgressBar
        accessibilityLabel="Upload progress"
        fraction={(sentCount + activeFraction) / attachments.length}
        tone={isSending ? 'info' : 'warning'}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {joinDetails(
          `${sentCount} of ${formatCount(attachments.length, noun)} sent`,
          isOffline && !isSending && "resumes when you're back online",
        )}
      </AppText>
    </Column>
  );
}
