import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import type { DueStatus } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { DUE_STATUSES, getDueStatus } from '../../utils/deviceStatus';
import { Banner } from '../display/Banner';

function describeMaintenance(status: DueStatus, dueDate: string | null): string {
  if (dueDate === null) return 'No maintenance recorded';
  if (status === 'overdue') return `Maintenance overdue since ${formatDate(dueDate)}`;
  if (status === 'due_soon') return `Maintenance due on ${formatDate(dueDate)}`;
  return `Maintenance valid until ${formatDate(dueDate)}`;
}

type Props = { dueDate: string | null };

export function MaintenanceBanner({ dueDate }: Props): ReactElement {
  const status = getDueStatus(dueDate, useToday());
  const { icon, tone } = DUE_STATUSES[status];
  return <Banner icon={icon} tone={tone} title={describeMaintenance(status, dueDate)} />;
}
