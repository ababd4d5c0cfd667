import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { tones } from '../../theme';
import type { Filing, FilingStatus } from '../../types/api';
import type { Presentation } from '../../types/presentation';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { InfoRow } from '../display/InfoRow';
import { StatusChip } from '../display/StatusChip';

const FILING_STATUSES: Record<FilingStatus, Presentation> = {
  submitted: { label: 'Submitted', icon: 'time', tone: 'info' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'error' },
  duplicate: { label: 'Duplicate', icon: 'copy', tone: 'warning' },
};

type Props = { filing: Filing; onOpenCustomer: (customerId: string) => void };

export function FilingCard({ filing, onOpenCustomer }: Props): ReactElement {
  const { dialPhone } = useOpenLink();
  const { customerId, rejectionReason } = filing;
  const status = FILING_STATUSES[filing.status];

  return (
    <Card>
      <CardHeader
        icon="business"
        tone={status.tone}
        title={filing.company}
        subtitle={joinDetails(filing.region, formatDate(filing.createdAt))}
        accessory={<StatusChip {...status} />}
      />
      {filing.note !== '' && <AppText selectable>{filing.note}</AppText>}
      {rejectionReason !== null && (
        <AppText variant="label" color={tones.error.text}>
          Reason: {rejectionReason}
        </AppText>
      )}
      {filing.status === 'duplicate' && (
        <AppText variant="label" color={tones.warning.text}>
          This company is already a customer or has been filed before.
        </AppText>
      )}
      <Divider />
      <InfoRow
        icon="call"
        tone="neutral"
        label={filing.contact}
        value={filing.phone}
        onPress={() => dialPhone(filing.phone)}
      />
      {customerId !== null && (
        <Button
          label="Open customer"
          variant="secondary"
          isCompact
          onPress={() => onOpenCustomer(customerId)}
        />
      )}
    </Card>
  );
}
