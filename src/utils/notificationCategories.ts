import type { NotificationCategory, Permission } from '../types/api';
import type { Presentation } from '../types/presentation';

/** Only a user with `permission` receives the category. */
type CategoryPresentation = Presentation & { permission?: Permission };

export const NOTIFICATION_CATEGORIES: Record<NotificationCategory, CategoryPresentation> = {
  alert: { label: 'Alerts', icon: 'warning', tone: 'error', permission: 'alerts.read' },
  campaign: { label: 'Campaigns', icon: 'megaphone', tone: 'violet' },
  filing: { label: 'Filings', icon: 'business', tone: 'warning', permission: 'filings.manage' },
  system: { label: 'System', icon: 'information-circle', tone: 'info' },
};
