import type { ReactElement } from 'react';
import { Banner } from '../display/Banner';

type Props = { onRetry: () => Promise<void> };

export function DraftReadErrorBanner({ onRetry }: Props): ReactElement {
  return (
    <Banner
      icon="alert-circle"
      tone="error"
      title="Some drafts couldn't be read. Tap to try again."
      onPress={() => void onRetry()}
    />
  );
}
