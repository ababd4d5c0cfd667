import type { ReactElement } from 'react';
import type { ServiceOrder } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { PhoneRow } from '../customers/PhoneRow';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { InfoRow } from '../display/InfoRow';
import { RowGroup } from '../display/RowGroup';
import { Column } from '../layout/Flex';

type Props = { order: ServiceOrder; onOpenDevice: () => void };

export function OrderSummary({ order, onOpenDevice }: Props): ReactElement {
  return (
    <>
      <Card>
        <Column gap="xs">
          <AppText role="heading" variant="row">
            Fault
          </AppText>
          <AppText variant="bodyLarge" selectable>
            {order.fault}
          </AppText>
        </Column>
      </Card>
      <RowGroup>
        <InfoRow
          icon="speedometer"
          label="Device"
          value={joinDetails(order.serialNo, order.model)}
          onPress={onOpenDevice}
        />
        {order.customerId !== null && <PhoneRow phone={order.contactPhone} />}
        <InfoRow
          icon="person"
          tone="violet"
          label="Engineer"
          value={order.engineerName ?? 'Not assigned'}
        />
      </RowGroup>
    </>
  );
}
