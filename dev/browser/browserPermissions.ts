/** Granted unless localStorage has `permission.<name>` set to `denied`. */
export function isPermissionGranted(
  name: 'camera' | 'microphone' | 'location' | 'notifications',
): boolean {
  return localStorage.getItem(`permission.${name}`) !== 'denied';
}
