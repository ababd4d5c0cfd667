import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { useNow } from '../../hooks/useNow';
import type { ActiveAlert } from '../../types/api';
import { ALERT_TYPES, isConditionAlert } from '../../utils/alertTypes';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Banner } from '../display/Banner';

function ActiveAlertBanner({ alert }: { alert: ActiveAlert }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const title = useAlertTitle(alert);
  const { icon, tone } = ALERT_TYPES[alert.type];
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={joinDetails(title, formatAge(alert.raisedAt, now))}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}

/** Due-date reminders are omitted, because the maintenance card shows their dates. */
export function ActiveAlertBanners({ alerts }: { alerts: ActiveAlert[] }): ReactElement[] {
  return alerts
    .filter(isConditionAlert)
    .map((alert) => <ActiveAlertBanner key={alert.id} alert={alert} />);
}
