import type { ReactElement } from 'react';
import { useNetworkErrorToast } from '../../hooks/useRetryToast';
import { hasStatus } from '../../services/apiError';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { MessageState } from './MessageState';

type Props = { error: unknown; onRetry: () => unknown };

export function LoadErrorState({ error, onRetry }: Props): ReactElement {
  useNetworkErrorToast(error);
  const isUnavailable = hasStatus(error, 403, 404);
  return (
    <MessageState
      icon={isUnavailable ? 'lock-closed-outline' : 'cloud-offline-outline'}
      tone={isUnavailable ? 'neutral' : 'error'}
      title={isUnavailable ? 'Not available' : "Couldn't load this"}
      message={describeError(error)}
      actions={<Button label="Retry" icon="refresh" onPress={onRetry} />}
    />
  );
}
