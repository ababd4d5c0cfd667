import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/display/Avatar';
import { InfoRow } from '../../components/display/InfoRow';
import { LinkRow } from '../../components/display/LinkRow';
import { RowGroup } from '../../components/display/RowGroup';
import { BottomBar } from '../../components/layout/BottomBar';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useCurrentUser } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/account/useAccountActions';
import { useQueueState } from '../../hooks/queue/useQueue';
import type { ScreenProps } from '../../navigation/types';
import type { Role } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

const ROLE_LABELS: Record<Role, string> = {
  engineer: 'Field service engineer',
  sales: 'Sales',
  inspector: 'Quality inspector',
  admin: 'Administrator',
};

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0)
    return "Your drafts stay on this phone. You'll need a connection to sign in again.";
  return `${formatCount(unsentCount, "item hasn't", "items haven't")} been sent yet. Unsent work and drafts stay on this phone until you sign in again.`;
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const unsentCount = useQueueState((state) => state.entries.length);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const roleLabels = user.roles.map((role) => ROLE_LABELS[role]).join(', ');

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={user.name}
        subtitle={`Account since ${formatDate(user.createdAt)}`}
        leading={<Avatar name={user.name} isLarge />}
      />
      <ScrollBody>
        <RowGroup>
          <InfoRow icon="call" label="Phone" value={user.phone} />
          <InfoRow icon="mail" label="E-mail" value={user.email} />
          <InfoRow icon="id-card" label="Roles" value={roleLabels || 'No role assigned'} />
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon="cloud-upload"
            tone="teal"
            label="Outbox"
            value={unsentCount > 0 ? `${unsentCount} unsent` : 'All sent'}
            onPress={() => navigation.navigate('Outbox')}
          />
          <LinkRow
            icon="key"
            tone="violet"
            label="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
      </ScrollBody>
      <BottomBar>
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="destructive"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </BottomBar>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message={describeSignOut(unsentCount)}
          confirmLabel="Sign out now"
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
