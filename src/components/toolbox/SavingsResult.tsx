import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone, tones } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { calculateSavings, formatSaving, type SavingsFormValues } from '../../utils/savings';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { StatusChip } from '../display/StatusChip';
import { Column, Row } from '../layout/Flex';

type EnergyBarProps = { label: string; energyKwh: number; percent: number; tone: Tone };

function EnergyBar({ label, energyKwh, percent, tone }: EnergyBarProps): ReactElement {
  return (
    <Column gap="xs" accessible>
      <Row isSpread isWrapping>
        <AppText variant="label">{label}</AppText>
        <AppText color={colors.textSecondary}>{formatNumber(energyKwh)} kWh</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
      </View>
    </Column>
  );
}

/** Shows the saving for the enclosing Form's values as soon as they are valid. */
export function SavingsResult(): ReactElement {
  const savings = calculateSavings(useFormikContext<SavingsFormValues>().values);
  if (savings === null) {
    return (
      <Card>
        <CardHeader
          icon="leaf"
          tone="success"
          title="Annual saving"
          subtitle="Enter all four values, with the new power below the old."
        />
      </Card>
    );
  }

  const { annualSaving, savedEnergyKwh, savedPercent, oldEnergyKwh, newEnergyKwh } = savings;
  return (
    <Card>
      <Column gap="xxs" accessible aria-live="polite">
        <Row isSpread isWrapping>
          <AppText variant="row">Annual saving</AppText>
          <StatusChip
            icon="leaf"
            tone="success"
            label={`${formatNumber(savedPercent, 1)}% less energy`}
          />
        </Row>
        <AppText variant="display" color={tones.success.text}>
          {formatSaving(annualSaving)}
        </AppText>
        <AppText color={colors.textSecondary}>
          {formatNumber(savedEnergyKwh)} kWh saved a year
        </AppText>
      </Column>
      <Divider />
      <EnergyBar label="Before" energyKwh={oldEnergyKwh} percent={100} tone="neutral" />
      <EnergyBar
        label="After"
        energyKwh={newEnergyKwh}
        percent={100 - savedPercent}
        tone="success"
      />
      <AppText variant="caption" color={colors.textSecondary}>
        An estimate in the currency of the price: (old − new power) × hours × price.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.small, backgroundColor: tones.success.tint },
  bar: { height: spacing.lg, borderRadius: radii.small },
});
