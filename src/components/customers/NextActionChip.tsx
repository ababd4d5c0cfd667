import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import { formatDate } from '../../utils/dates';
import { StatusChip } from '../display/StatusChip';

type Props = { date: string };

export function NextActionChip({ date }: Props): ReactElement {
  const today = useToday();
  if (date < today) return <StatusChip label="Follow-up overdue" icon="alarm" tone="error" />;
  if (date === today) return <StatusChip label="Follow up today" icon="alarm" tone="violet" />;
  return <StatusChip label={`Follow up ${formatDate(date)}`} icon="calendar" tone="neutral" />;
}
