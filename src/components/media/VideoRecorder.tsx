import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';
import type { CapturedFile, VideoCameraHandle } from '../../platform/mediaAdapter';
import { spacing } from '../../theme';
import { MAX_VIDEO_SECONDS } from '../../utils/media';
import { Banner } from '../display/Banner';
import { TorchButton } from '../scanner/TorchButton';
import { DarkMessage } from './DarkMessage';
import { DarkModal } from './DarkModal';
import { RecordingControls } from './RecordingControls';

type Props = { isMuted: boolean; onRecord: (file: CapturedFile) => void; onClose: () => void };

export function VideoRecorder({ isMuted, onRecord, onClose }: Props): ReactElement {
  const { media, links } = usePlatform();
  const cameraRef = useRef<VideoCameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleFailure(): void {
    setStartedAt(null);
    setCameraStatus('failed');
  }

  function handleStart(): void {
    const startTime = Date.now();
    setStartedAt(startTime);
    cameraRef.current?.recordVideo().then((uri) => {
      // The camera enforces the limit; the elapsed time also includes finalizing the file.
      const durationSeconds = Math.min((Date.now() - startTime) / 1000, MAX_VIDEO_SECONDS);
      onRecord({ uri, kind: 'video', durationSeconds });
    }, handleFailure);
  }

  function handleStop(): void {
    cameraRef.current?.stopRecording();
  }

  if (cameraStatus === 'failed') {
    return (
      <DarkModal title="Record a video" onClose={onClose}>
        <DarkMessage
          icon="videocam-off-outline"
          message="The camera couldn't record. Close other apps that use it, and check that this phone has free storage."
          onRetry={() => setCameraStatus('starting')}
        />
      </DarkModal>
    );
  }

  return (
    <DarkModal
      title="Record a video"
      // Leaving during a recording keeps what was recorded.
      onClose={startedAt === null ? onClose : handleStop}
      action={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    >
      <View style={styles.preview}>
        <media.VideoCamera
          ref={cameraRef}
          isMuted={isMuted}
          isTorchOn={isTorchOn}
          onReady={() => setCameraStatus('ready')}
          onError={handleFailure}
        />
        {isMuted && startedAt === null && (
          <View style={styles.notice}>
            <Banner
              icon="mic-off"
              tone="warning"
              title="Microphone access is off"
              message="The video will be silent. To record the machine's noise, open settings."
              onPress={() => void links.openSettings().then(onClose)}
            />
          </View>
        )}
      </View>
      <RecordingControls
        startedAt={startedAt}
        isDisabled={cameraStatus !== 'ready'}
        onStart={handleStart}
        onStop={handleStop}
      />
    </DarkModal>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 }, notice: { padding: spacing.lg } });
