import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../support/notificationRecords';
import {
  createTestApp,
  launchApp,
  pressButton,
  selectOption,
  signOut,
  waitForTextRemoval,
} from '../support/testApp';

function openList(notifications, options = {}) {
  return launchApp({ path: 'notifications', records: { notifications }, ...options });
}

function emitEvent(app, event) {
  return act(async () => app.platform.push.emitEvent(event));
}

describe('notification list', () => {
  it('filters by category', async () => {
    await openList([
      buildNotification(),
      buildNotification({ category: 'campaign', title: 'Trade-in' }),
    ]);

    await selectOption('Campaigns 1');

    expect(await screen.findByText('Trade-in')).toBeOnTheScreen();
    expect(screen.queryByText('Planned downtime')).toBeNull();
  });

  it('filters by category offline', async () => {
    const app = await openList([buildNotification({ category: 'campaign', title: 'Trade-in' })]);
    await screen.findByText('Trade-in');
    app.server.isOffline = true;

    await selectOption('Campaigns 1');

    await screen.findByText(/^Stale/);
    expect(screen.getByText('Trade-in')).toBeOnTheScreen();
  });

  it('omits the categories that an inspector never receives', async () => {
    await openList([], { roles: ['inspector'] });

    await screen.findByRole('radio', { name: 'System' });

    expect(screen.queryByRole('radio', { name: /Alerts|Filings/ })).toBeNull();
  });

  it('marks an opened notification as read', async () => {
    await openList([buildNotification()]);

    await pressButton(/Planned downtime/);

    expect(await screen.findByText('All read')).toBeOnTheScreen();
  });

  it('opens the target of a notification', async () => {
    await openList([buildNotification({ targetRoute: '/alerts' })]);

    await pressButton(/Planned downtime/);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it.each(['/alerts', '/unknown/path'])(
    'tells an inspector that %s is not available',
    async (targetRoute) => {
      await openList([buildNotification({ targetRoute })], { roles: ['inspector'] });

      await pressButton(/Planned downtime/);

      expect(await screen.findByText(/isn't available to you/)).toBeOnTheScreen();
    },
  );

  it('marks all notifications as read', async () => {
    await openList([buildNotification(), buildNotification({ category: 'campaign' })]);

    await pressButton('Mark all read');

    expect(await screen.findByText('All read')).toBeOnTheScreen();
  });

  it('reports that marking all as read failed', async () => {
    const app = await openList([buildNotification()]);
    app.server.refuse('markAllNotificationsRead', 500);

    await pressButton('Mark all read');

    expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Phone notifications are off'],
    ['failed', "Couldn't turn on phone notifications"],
  ])('still works when registration is %s', async (outcome, expectedText) => {
    const app = await createTestApp({ records: { notifications: [buildNotification()] } });
    app.platform.push.registrationOutcome = outcome;

    await app.launch('notifications');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await screen.findByText('Planned downtime')).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('opens the target from the banner', async () => {
    const app = await launchApp();
    await emitEvent(app, {
      kind: 'received',
      notifications: [buildNotification({ targetRoute: '/alerts' })],
    });

    await pressButton(/Planned downtime/);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it('opens the list from a banner for several notifications', async () => {
    const notifications = [buildNotification(), buildNotification()];
    const app = await launchApp({ records: { notifications } });
    await emitEvent(app, { kind: 'received', notifications });

    await pressButton(/1 more notification/);

    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  it('leaves a dismissed notification unread', async () => {
    const app = await launchApp();
    await emitEvent(app, { kind: 'received', notifications: [buildNotification()] });

    await pressButton('Dismiss notification');

    await waitForTextRemoval('Planned downtime');
    expect(app.getRequests('markNotificationRead')).toEqual([]);
  });

  it('opens the target of the notification that launched the app', async () => {
    const app = await createTestApp();
    app.platform.push.launchNotification = buildNotification({
      userId: app.account.id,
      targetRoute: '/alerts',
    });

    await app.launch();

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it("ignores a tap on another user's notification", async () => {
    const app = await launchApp();

    await emitEvent(app, {
      kind: 'opened',
      notification: buildNotification({ targetRoute: '/alerts' }),
    });

    expect(screen.queryByRole('button', { name: 'Go back' })).toBeNull();
  });

  it('unregisters at sign-out', async () => {
    const app = await launchApp();
    await waitFor(() => expect(app.platform.push.isRegistered).toBe(true));

    await signOut();

    await waitFor(() => expect(app.platform.push.isRegistered).toBe(false));
  });

  it('does not unregister when the app closes', async () => {
    const app = await launchApp();
    const unregister = jest.spyOn(app.platform.push, 'unregister');

    await app.restart();

    expect(unregister).not.toHaveBeenCalled();
  });
});
