import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import type { Device } from '../../types/api';
import { Banner } from '../display/Banner';

type Props = { device: Device };

export function CommissioningBanner({ device }: Props): ReactElement | null {
  const navigation = useNavigation();
  const canCommission = usePermission('devices.commission');
  const hasPosition = device.lat !== null;
  if (!canCommission || (device.customerId !== null && hasPosition)) return null;

  const missingDetails = [device.customerId === null && 'customer', !hasPosition && 'position']
    .filter(Boolean)
    .join(' or ');
  const consequence = hasPosition ? '' : ", so it isn't on the Nearby map";
  return (
    <Banner
      icon="flag"
      tone="warning"
      title="Commission this compressor"
      message={`It has no ${missingDetails} yet${consequence}.`}
      onPress={() => navigation.navigate('Commissioning', { deviceId: device.id })}
    />
  );
}
