import type { ReactElement } from 'react';
import type { Alert } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Banner } from '../display/Banner';

type Props = { alert: Alert };

export function AcknowledgementNote({ alert }: Props): ReactElement | null {
  if (alert.ackAt === null) return null;
  return (
    <Banner
      icon="checkmark-circle"
      tone="neutral"
      title={`Acknowledged by ${alert.ackByName}`}
      message={joinDetails(formatDateTime(alert.ackAt), alert.ackNote)}
    />
  );
}
