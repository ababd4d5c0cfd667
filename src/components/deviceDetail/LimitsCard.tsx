import type { ReactElement } from 'react';
import { tones } from '../../theme';
import type { DeviceModel } from '../../types/api';
import { formatAlertValue } from '../../utils/alertCause';
import { listAlertLimits } from '../../utils/alertLimits';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { formatCount } from '../../utils/numbers';
import { Banner } from '../display/Banner';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { FactRow } from './FactRow';

type Props = { model: DeviceModel };

export function LimitsCard({ model }: Props): ReactElement {
  const limits = listAlertLimits(model);
  const unsetCount = limits.filter(({ value }) => value === null).length;
  return (
    <Card>
      <CardHeader title="Alert limits" />
      {limits.map(({ type, direction, value }) => (
        <FactRow
          key={type}
          label={ALERT_TYPES[type].label}
          value={value === null ? 'Not set' : `${direction} ${formatAlertValue(type, value)}`}
          valueColor={value === null ? tones.warning.text : undefined}
        />
      ))}
      {unsetCount > 0 && (
        <Banner
          icon="notifications-off"
          tone="warning"
          title={`${formatCount(unsetCount, 'limit is', 'limits are')} not set for ${model.model}`}
          message="An alert without a limit is never raised. Ask your administrator to set it."
        />
      )}
    </Card>
  );
}
