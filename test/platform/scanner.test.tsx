import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { nativeScanner } from '../../src/platform/native/nativeScanner';

jest.mock('expo-camera', () => ({ CameraView: () => null }));

function renderPreview() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<nativeScanner.Preview isTorchOn={false} {...handlers} />);
  return { ...handlers, cameraProps: screen.UNSAFE_getByType(CameraView).props };
}

it.each([
  [{ raw: 'URLTO:example.com', data: 'example.com' }, 'URLTO:example.com'],
  [{ data: 'PLENUM:1' }, 'PLENUM:1'],
])('reports the scan result %j as %s', (result, expectedPayload) => {
  const { cameraProps, onScan } = renderPreview();

  cameraProps.onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith(expectedPayload);
});

it('reports a camera that fails to start', () => {
  const { cameraProps, onError } = renderPreview();

  cameraProps.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalled();
});
