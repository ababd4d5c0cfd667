import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import type { CustomerOverview } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { describeDueDate } from '../../utils/deviceStatus';
import { joinDetails } from '../../utils/text';
import { InfoRow } from '../display/InfoRow';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';
import { PhoneRow } from './PhoneRow';

type Props = { customer: CustomerOverview; onOpenOrders: () => void };

export function CustomerContactCard({ customer, onOpenOrders }: Props): ReactElement {
  const today = useToday();
  const { nextActionDate } = customer;
  const isOverdue = nextActionDate !== null && nextActionDate < today;

  return (
    <RowGroup>
      <PhoneRow phone={customer.contactPhone} />
      <InfoRow
        icon="alarm"
        tone={isOverdue ? 'error' : 'violet'}
        label="Next action"
        value={
          nextActionDate === null
            ? 'None planned'
            : joinDetails(formatDate(nextActionDate), describeDueDate(nextActionDate, today))
        }
      />
      <LinkRow icon="construct" tone="info" label="Service orders" onPress={onOpenOrders} />
    </RowGroup>
  );
}
