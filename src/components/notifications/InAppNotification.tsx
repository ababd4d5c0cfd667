export function InAppNotification(): null {
  return null;
}
