import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { VideoCameraProps } from '../../src/platform/mediaAdapter';
import { colors, tones } from '../../src/theme';
import { MAX_VIDEO_SECONDS } from '../../src/utils/media';

const FRAME = { width: 360, height: 640, intervalMs: 66 };
const BLADE_COUNT = 5;

function drawFan(context: CanvasRenderingContext2D, isTorchOn: boolean): void {
  context.reset();
  context.fillStyle = isTorchOn ? tones.neutral.text : colors.surfaceInverse;
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.translate(FRAME.width / 2, FRAME.height / 2);
  context.rotate(performance.now() / 500);
  context.fillStyle = tones.neutral.solid;
  for (let index = 0; index < BLADE_COUNT; index += 1) {
    context.rotate((2 * Math.PI) / BLADE_COUNT);
    context.fill(new Path2D('M0 0C30-60 110-60 120-10 90 20 40 20 0 0'));
  }
}

function recordUntilStopped(recorder: MediaRecorder): Promise<string> {
  const limitTimer = setTimeout(() => recorder.stop(), MAX_VIDEO_SECONDS * 1000);
  recorder.start();
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(limitTimer);
      resolve(URL.createObjectURL(data));
    };
  });
}

/** Records a drawing of a turning fan as a real MP4 file. */
export function BrowserVideoCamera({ ref, isTorchOn, onReady }: VideoCameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    const timer = setInterval(() => context && drawFan(context, isTorchOn), FRAME.intervalMs);
    reportReady();
    return () => clearInterval(timer);
  }, [isTorchOn]);

  useImperativeHandle(ref, () => ({
    recordVideo: async () => {
      if (!canvasRef.current) throw new Error('The camera is not mounted');
      const stream = canvasRef.current.captureStream();
      recorderRef.current = new MediaRecorder(stream, { mimeType: 'video/mp4' });
      return recordUntilStopped(recorderRef.current);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={FRAME.width}
      height={FRAME.height}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
