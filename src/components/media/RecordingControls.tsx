import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, opacities, radii, spacing, tones } from '../../theme';
import { mediaSizes } from '../../theme/media';
import { formatVideoDuration, MAX_VIDEO_SECONDS } from '../../utils/media';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Flex';

const TIMER_INTERVAL_MS = 250;

type Props = {
  /** Null until the recording starts. */
  startedAt: number | null;
  isDisabled: boolean;
  onStart: () => void;
  onStop: () => void;
};

export function RecordingControls({ startedAt, isDisabled, onStart, onStop }: Props): ReactElement {
  const now = useNow(TIMER_INTERVAL_MS);
  const isRecording = startedAt !== null;
  const elapsedMs = isRecording ? Math.max(0, now - startedAt) : 0;
  const elapsedSeconds = Math.min(Math.floor(elapsedMs / 1000), MAX_VIDEO_SECONDS);

  return (
    <Column gap="md" align="center" style={styles.controls}>
      <AppText role="timer" variant="row" color={colors.textInverse} style={styles.timer}>
        {`${formatVideoDuration(elapsedSeconds)} / ${formatVideoDuration(MAX_VIDEO_SECONDS)}`}
      </AppText>
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        disabled={isDisabled}
        onPress={isRecording ? onStop : onStart}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <View style={[styles.recordSymbol, isRecording && styles.stopSymbol]} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg },
  timer: { fontVariant: ['tabular-nums'] },
  button: {
    width: mediaSizes.recordButton,
    height: mediaSizes.recordButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: mediaSizes.recordRing,
    borderColor: colors.textInverse,
  },
  disabled: { opacity: opacities.disabled },
  recordSymbol: {
    width: mediaSizes.recordSymbol,
    height: mediaSizes.recordSymbol,
    borderRadius: radii.round,
    backgroundColor: tones.error.solid,
  },
  stopSymbol: {
    width: mediaSizes.stopSymbol,
    height: mediaSizes.stopSymbol,
    borderRadius: radii.small,
  },
});
