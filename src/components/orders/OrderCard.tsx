import type { ReactElement } from 'react';
import { colors } from '../../theme';
import type { ServiceOrder } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { ORDER_STATUSES } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { Icon } from '../display/Icon';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';

type Props = { order: ServiceOrder; onPress: () => void };

export function OrderCard({ order, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <CardHeader
        icon="construct"
        tone={order.status === 'closed' ? 'neutral' : 'violet'}
        title={order.orderNo}
        subtitle={joinDetails(order.serialNo, order.companyName)}
        accessory={<StatusChip {...ORDER_STATUSES[order.status]} />}
      />
      <AppText variant="bodyLarge" numberOfLines={2}>
        {order.fault}
      </AppText>
      <Divider />
      <Row isSpread>
        <Row gap="xs" isFlexible>
          <Icon name="person-circle-outline" size="small" color={colors.textSecondary} />
          <AppText color={colors.textSecondary} numberOfLines={1}>
            {order.engineerName ?? 'Not assigned'}
          </AppText>
        </Row>
        <AppText color={colors.textSecondary}>{formatDate(order.openedAt)}</AppText>
      </Row>
    </Card>
  );
}
