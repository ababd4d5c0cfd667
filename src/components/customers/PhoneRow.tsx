import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { InfoRow } from '../display/InfoRow';

type Props = { phone: string | null };

/** A customer's phone number, which dials when tapped. */
export function PhoneRow({ phone }: Props): ReactElement {
  const { dialPhone } = useOpenLink();
  if (phone === null)
    return <InfoRow icon="call" tone="neutral" label="Phone" value="Not on record" />;
  return (
    <InfoRow
      icon="call"
      tone="success"
      label="Phone"
      value={phone}
      onPress={() => dialPhone(phone)}
    />
  );
}
