import { Platform } from 'react-native';

export type Destination = { lat: number; lng: number; label: string };

export function buildPhoneUrl(phone: string): string {
  // In "+44 (0)20 …" the bracketed trunk prefix is not dialled.
  const dialledText = phone.normalize('NFKC').replace(/(\+\d+\s*)\(0\)/, '$1');
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}

export function buildDirectionsUrl({ lat, lng, label }: Destination): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Apple Maps ignores geo: URLs.
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${coordinates}`;

  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ' '));
  return `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}
