import { formatNumber } from './numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "84 KB" or "29.6 MB" */
export function formatFileSize(byteCount: number): string {
  if (byteCount >= MEGABYTE) return `${formatNumber(byteCount / MEGABYTE, 1)} MB`;
  return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
}
