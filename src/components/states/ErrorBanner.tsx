import type { ReactElement } from 'react';
import { describeError } from '../../utils/errorMessages';
import { Banner } from '../display/Banner';

type Props = { error: unknown };

/** Shows why a save failed, beside the button that retries it. */
export function ErrorBanner({ error }: Props): ReactElement | null {
  if (!error) return null;
  return <Banner icon="alert-circle" tone="error" title={describeError(error)} />;
}
