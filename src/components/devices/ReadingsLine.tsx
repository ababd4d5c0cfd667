import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { colors, tones } from '../../theme';
import type { Device } from '../../types/api';
import { hasMetricAlert } from '../../utils/alertTypes';
import { formatAge } from '../../utils/dates';
import { formatReading, type Metric, METRICS } from '../../utils/metrics';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';

const SUMMARY_METRICS: Metric[] = ['pressureBar', 'tempC'];

type Props = { device: Device };

/** Pressure and temperature of an online device, or when it was last seen. */
export function ReadingsLine({ device }: Props): ReactElement {
  const now = useNow();
  if (!device.online) {
    return (
      <AppText color={colors.textSecondary}>
        {device.lastSeenAt ? `Last seen ${formatAge(device.lastSeenAt, now)}` : 'No readings yet'}
      </AppText>
    );
  }

  return (
    <Row gap="md">
      {SUMMARY_METRICS.map((metric) => (
        <AppText key={metric} color={colors.textSecondary}>
          <AppText
            variant="label"
            color={hasMetricAlert(device.activeAlerts, metric) ? tones.error.text : colors.text}
          >
            {formatReading(metric, device.readings[metric])}
          </AppText>{' '}
          {METRICS[metric].unit}
        </AppText>
      ))}
    </Row>
  );
}
