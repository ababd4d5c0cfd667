import type { ReactElement } from 'react';
import type { LiveTelemetry } from '../../hooks/telemetry/useLiveTelemetry';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { formatAge } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { StatusChip } from '../display/StatusChip';

type Props = { telemetry: LiveTelemetry; isLive: boolean };

/** The age of the newest sample. It keeps counting while a poll hangs on a weak signal. */
export function CurveStatus({ telemetry, isLive }: Props): ReactElement | null {
  const now = useNow(1000);
  const { lastSeenAt, serverTime, receivedAt } = telemetry;
  if (lastSeenAt === null) return null;
  if (!isLive) return <StatusChip label="Paused" icon="pause" tone="neutral" />;

  // Each difference is taken on one clock, so an offset between phone and server cancels out.
  const ageMs = Date.parse(serverTime) - Date.parse(lastSeenAt) + Math.max(0, now - receivedAt);
  const age = ageMs < 60_000 ? `${Math.ceil(ageMs / 1000)} s ago` : formatAge(now - ageMs, now);
  return <AppText variant="caption" color={colors.textSecondary}>{`Updated ${age}`}</AppText>;
}
