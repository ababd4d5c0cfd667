import type { ReactElement } from 'react';
import { formatShortDateTime } from '../../utils/dates';
import { StatusChip } from '../display/StatusChip';

type Props = { staleSince: number | null };

export function StaleChip({ staleSince }: Props): ReactElement | null {
  if (staleSince === null) return null;
  return (
    <StatusChip label={`Stale · ${formatShortDateTime(staleSince)}`} icon="time" tone="warning" />
  );
}
