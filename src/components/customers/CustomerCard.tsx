import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { CustomerOverview } from '../../types/api';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';
import { FavouriteButton } from './FavouriteButton';
import { NextActionChip } from './NextActionChip';

type Props = { customer: CustomerOverview; onPress: () => void };

export function CustomerCard({ customer, onPress }: Props): ReactElement {
  const { deviceCount, serviceDueCount, nextActionDate } = customer;
  const deviceText = deviceCount === 0 ? 'No devices' : formatCount(deviceCount, 'device');

  return (
    <View>
      <Card onPress={onPress}>
        <View style={styles.header}>
          <CardHeader
            icon="business"
            tone="violet"
            title={customer.companyName}
            subtitle={joinDetails(deviceText, customer.region)}
          />
        </View>
        {(nextActionDate !== null || serviceDueCount > 0) && (
          <Row isWrapping>
            {nextActionDate !== null && <NextActionChip date={nextActionDate} />}
            {serviceDueCount > 0 && (
              <StatusChip
                label={`${formatNumber(serviceDueCount)} due for service`}
                icon="construct"
                tone="warning"
              />
            )}
          </Row>
        )}
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.favourite}>
        <FavouriteButton key={customer.id} customer={customer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: sizes.touchTarget - spacing.sm },
  favourite: { position: 'absolute', top: spacing.lg, right: spacing.sm },
});
