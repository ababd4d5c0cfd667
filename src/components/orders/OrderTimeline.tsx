import type { ReactElement } from 'react';
import type { OrderStatus, ServiceOrder } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { ORDER_STATUSES } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { Timeline, type TimelineStep } from '../display/Timeline';

function buildStep(
  status: OrderStatus,
  label: string,
  time: string | null,
  userName: string | null,
): TimelineStep {
  const details = joinDetails(time === null ? 'Time not recorded' : formatDateTime(time), userName);
  return { ...ORDER_STATUSES[status], label, details, isComplete: true };
}

function buildRemainingStep(status: OrderStatus, label: string): TimelineStep {
  return { ...ORDER_STATUSES[status], label, isComplete: false };
}

function listSteps(order: ServiceOrder): TimelineStep[] {
  const opened = buildStep('open', 'Opened', order.openedAt, order.openedByName);
  if (order.status === 'open') {
    return [opened, buildRemainingStep('in_progress', 'Not started yet')];
  }

  const started = buildStep('in_progress', 'Started', order.startedAt, order.engineerName);
  if (order.status === 'in_progress') {
    return [opened, started, buildRemainingStep('closed', 'Not closed yet')];
  }

  const closed = {
    ...buildStep('closed', 'Closed', order.closedAt, order.closedByName),
    note: order.closingNote,
  };
  return order.startedAt === null ? [opened, closed] : [opened, started, closed];
}

type Props = { order: ServiceOrder };

export function OrderTimeline({ order }: Props): ReactElement {
  return <Timeline steps={listSteps(order)} />;
}
