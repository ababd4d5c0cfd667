import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { BottomSheet } from '../layout/BottomSheet';
import { Column } from '../layout/Flex';
import { VideoRecorder } from './VideoRecorder';

const CAMERA_BUTTONS = {
  photo: { label: 'Take a photo', icon: 'camera' },
  video: { label: 'Record a video', icon: 'videocam' },
} as const;

type Props = { capture: MediaCapture };

/** The visible part of `useMediaCapture`: the choice of source, its failures and the recorder. */
export function MediaCaptureSheet({ capture }: Props): ReactElement | null {
  const { links } = usePlatform();
  const { step } = capture;
  if (step === null) return null;

  const { request } = step;
  const title = request.title ?? `Add a ${request.kind}`;
  const isDenied = step.name === 'cameraDenied';

  if (step.name === 'recording') {
    return (
      <VideoRecorder
        isMuted={step.isMuted}
        onRecord={(file) => capture.finishRecording(request, file)}
        onClose={capture.closeSheet}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={capture.closeSheet}>
      {step.name === 'choosing' && step.errorMessage !== undefined && (
        <Banner icon="alert-circle" tone="error" title={step.errorMessage} />
      )}
      {isDenied && (
        <Banner
          icon="camera"
          tone="warning"
          title="Camera access is off"
          message={`Plenum needs the camera for a new ${request.kind}. Allow it in Settings, or choose one from your library.`}
        />
      )}
      <Column>
        {isDenied ? (
          <Button
            label="Open settings"
            icon="settings"
            onPress={() => void links.openSettings().then(() => capture.openSourceSheet(request))}
          />
        ) : (
          <Button {...CAMERA_BUTTONS[request.kind]} onPress={() => capture.openCamera(request)} />
        )}
        <Button
          label="Choose from library"
          icon="images"
          variant="secondary"
          onPress={() => capture.openLibrary(request)}
        />
      </Column>
    </BottomSheet>
  );
}
