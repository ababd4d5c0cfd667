import { Linking, Platform } from 'react-native';
import { nativeLinks } from '../../src/platform/native/nativeLinks';
import { buildDirectionsUrl, buildPhoneUrl } from '../../src/utils/links';

it("builds the directions URL of the platform's maps app", () => {
  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=0.000000,-0.500000',
    android: 'geo:0.000000,-0.500000?q=0.000000,-0.500000(A%26B%20%201%20)',
  });

  expect(buildDirectionsUrl({ lat: 0, lng: -0.5, label: 'A&B (1)' })).toBe(expectedUrl);
});

it.each([
  ['+86 138-0013-8000', 'tel:+8613800138000'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(0512) 5550 1000', 'tel:051255501000'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it('opens a URL that canOpenURL denies', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await nativeLinks.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(nativeLinks.openUrl('geo:0,0')).rejects.toThrow('No activity found');
});
