import type { NotificationCategory } from '../types/api';
import type { Presentation } from '../types/presentation';

export const NOTIFICATION_CATEGORIES: Record<NotificationCategory, Presentation> = {
  alert: { label: 'Alerts', icon: 'warning', tone: 'error' },
  campaign: { label: 'Campaigns', icon: 'megaphone', tone: 'violet' },
  filing: { label: 'Filings', icon: 'business', tone: 'warning' },
  system: { label: 'System', icon: 'information-circle', tone: 'info' },
};
