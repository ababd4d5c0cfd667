import type { NewNotice } from '../../src/types/api';
import type { DemoContext } from './demoContext';

const NOTICES: NewNotice[] = [
  {
    category: 'system',
    title: 'Server maintenance on Sunday',
    body: 'Plenum is unavailable from 02:00 to 02:30. Reports and defects that you save in that time are sent afterwards.',
    roles: ['engineer', 'sales', 'inspector', 'admin'],
  },
  {
    category: 'campaign',
    title: 'Trade-in offer for fixed-speed machines',
    body: 'Customers who move to the PM series this quarter get the first service free. Show them their saving with the calculator.',
    targetRoute: '/toolbox',
    roles: ['engineer', 'sales', 'admin'],
  },
];

export async function loadNotifications({ sessions }: DemoContext): Promise<void> {
  for (const notice of NOTICES) await sessions.admin.call('POST', '/admin/notices', notice);
}
