import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDateFromToday } from '../../dev/demo/sequences';
import { buildDevice } from '../support/records';
import { buildCustomer, buildFollowUp, buildOrder } from '../support/salesRecords';
import {
  enterText,
  launchApp,
  pressButton,
  selectOption,
  waitForTextRemoval,
} from '../support/testApp';

function openList(customers, records = {}) {
  return launchApp({ path: 'customers', roles: ['sales'], records: { customers, ...records } });
}

async function openCustomer(customer = buildCustomer(), records = {}) {
  const app = await openList([customer], records);
  await pressButton(/^Acme Metal/);
  return app;
}

async function addFollowUp(note) {
  await pressButton('Add follow-up');
  await enterText('Note', note);
  await pressButton('Save follow-up');
}

describe('the customer list', () => {
  it('narrows to the search text', async () => {
    await openList([buildCustomer(), buildCustomer({ companyName: 'Harbor Foods' })]);
    await screen.findByText('Acme Metal');

    await enterText('Company or phone', 'harbor');

    await waitForTextRemoval('Acme Metal');
    expect(screen.getByText('Harbor Foods')).toBeOnTheScreen();
  });

  it('shows only starred customers under Favourites', async () => {
    await openList([buildCustomer(), buildCustomer({ companyName: 'Harbor Foods' })]);
    await pressButton('Add Harbor Foods to favourites');

    await selectOption('Favourites');

    expect(await screen.findByText('Harbor Foods')).toBeOnTheScreen();
    expect(screen.queryByText('Acme Metal')).toBeNull();
  });

  it.each(['harbor', '0512-5550 2000'])('finds a customer by "%s" offline', async (searchText) => {
    const match = buildCustomer({ companyName: 'Harbor Foods', contactPhone: '+86 512 5550 2000' });
    const app = await openList([buildCustomer(), match]);
    await screen.findByText('Acme Metal');
    app.server.isOffline = true;

    await enterText('Company or phone', searchText);

    await waitForTextRemoval('Acme Metal');
    expect(await screen.findByText('Harbor Foods')).toBeOnTheScreen();
  });

  it('drops a customer from Follow-up due while the follow-up is unsent', async () => {
    const app = await openList([buildCustomer({ nextActionDate: getDateFromToday(0) })]);
    await screen.findByText('Acme Metal');
    app.server.isOffline = true;
    await selectOption('Follow-up due');
    await pressButton(/^Acme Metal/);

    await addFollowUp('Visited the site');
    await screen.findByText('Pending');
    await pressButton('Go back');

    expect(await screen.findByText('No follow-ups due')).toBeOnTheScreen();
  });

  it('restores the star and offers Retry when saving a favourite fails', async () => {
    const app = await openList([buildCustomer()]);
    app.server.refuse('addFavourite', 500);

    await pressButton('Add Acme Metal to favourites');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Add Acme Metal to favourites')).toBeOnTheScreen();
  });
});

describe('customer detail', () => {
  it('dials the phone number', async () => {
    const app = await openCustomer();

    await pressButton(/5550 1000/);

    expect(app.platform.links.openedUrls).toEqual(['tel:+8651255501000']);
  });

  it("shows when a device's maintenance is due", async () => {
    const customer = buildCustomer();
    const device = buildDevice({
      customerId: customer.id,
      nextMaintenanceAt: getDateFromToday(10),
    });

    await openCustomer(customer, { devices: [device] });

    expect(await screen.findByText('Due in 10 days')).toBeOnTheScreen();
  });

  it('lists the devices from the device index offline', async () => {
    const device = buildDevice({ companyName: 'Acme Metal' });
    const app = await openList([buildCustomer()], { devices: [device] });
    await app.waitForReferenceData('deviceIndex');
    app.server.isOffline = true;

    await pressButton(/^Acme Metal/);

    expect(await screen.findByText(device.serialNo)).toBeOnTheScreen();
  });

  it("opens the customer's service orders", async () => {
    const orders = [
      buildOrder({ orderNo: 'SO-1' }),
      buildOrder({ orderNo: 'SO-2', companyName: 'Harbor Foods' }),
    ];
    await openCustomer(buildCustomer(), { orders });

    await pressButton('Service orders');

    expect(await screen.findByText('SO-1')).toBeOnTheScreen();
    expect(screen.queryByText('SO-2')).toBeNull();
  });

  it('reaches a follow-up on the second page of the log', async () => {
    const customer = buildCustomer();
    const followUps = Array.from({ length: 51 }, (_value, index) =>
      buildFollowUp(customer, { note: `Call ${index + 1}` }),
    );
    await openCustomer(customer, { followUps });

    for (let pressCount = 0; pressCount < 3; pressCount += 1)
      await pressButton('Show more follow-ups');

    expect(await screen.findByText('Call 51')).toBeOnTheScreen();
  });

  it('hides a cached customer that was reassigned', async () => {
    const customer = buildCustomer();
    const path = `customers/${customer.id}`;
    const app = await launchApp({ path, roles: ['sales'], records: { customers: [customer] } });
    await screen.findByText(customer.contactPhone);
    app.server.records.customers = [];

    await app.restart(path);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText(customer.contactPhone)).toBeNull();
  });
});

describe('a follow-up', () => {
  it("is sent with today's date and the chosen next action", async () => {
    const app = await openCustomer();
    await pressButton('Add follow-up');
    await enterText('Note', 'Sent the quote');
    await selectOption('In a week');

    await pressButton('Save follow-up');

    await waitFor(() =>
      expect(app.server.records.followUps).toMatchObject([
        { note: 'Sent the quote', date: getDateFromToday(0), nextDate: getDateFromToday(7) },
      ]),
    );
  });

  it('needs a note', async () => {
    await openCustomer();

    await addFollowUp('  ');

    expect(await screen.findByText('Write what happened')).toBeOnTheScreen();
  });

  it('refuses a next action before its date', async () => {
    await openCustomer();
    await pressButton('Add follow-up');
    await pressButton(/^Next action date/);
    await act(async () =>
      fireEvent(screen.getByTestId('date-picker'), 'select', getDateFromToday(-1)),
    );

    await pressButton('Save follow-up');

    expect(await screen.findByText(/can't be before the follow-up/)).toBeOnTheScreen();
  });

  it('keeps its draft across a restart', async () => {
    const customer = buildCustomer();
    const app = await openCustomer(customer);
    await pressButton('Add follow-up');
    await enterText('Note', 'Asked about');

    await app.restart(`customers/${customer.id}/follow-up`);

    expect(await screen.findByDisplayValue('Asked about')).toBeOnTheScreen();
  });

  it('can be added offline to a customer that was only listed', async () => {
    const app = await openList([buildCustomer()]);
    await screen.findByText('Acme Metal');
    app.server.isOffline = true;
    await pressButton(/^Acme Metal/);

    await addFollowUp('Visited the site');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Visited the site')).toBeOnTheScreen();
  });

  it('clears the due reminder while it is pending', async () => {
    const app = await openCustomer(buildCustomer({ nextActionDate: getDateFromToday(0) }));
    app.server.isOffline = true;

    await addFollowUp('Visited the site');

    expect(await screen.findByText('None planned')).toBeOnTheScreen();
  });

  it('is listed once after it is sent on reconnect', async () => {
    const app = await openCustomer();
    app.server.isOffline = true;
    await addFollowUp('Visited the site');
    await screen.findByText('Pending');

    await app.reconnect();

    await waitForTextRemoval(/^(Pending|Sending)$/);
    expect(screen.getAllByText('Visited the site')).toHaveLength(1);
  });

  it('shows why it was rejected', async () => {
    const app = await openCustomer();
    app.server.refuse('createFollowUp', 404);

    await addFollowUp('Visited the site');

    expect(
      await screen.findByText('This customer is no longer assigned to you.'),
    ).toBeOnTheScreen();
  });

  it('is resent under the same id after an edit', async () => {
    const app = await openCustomer();
    app.server.refuse('createFollowUp', 422);
    await addFollowUp('Visited the site');
    await pressButton('Edit');
    app.server.refusals.clear();

    await enterText('Note', 'Visited the new site');
    await pressButton('Save follow-up');

    const { id } = app.getRequests('createFollowUp')[0].body;
    await waitFor(() =>
      expect(app.server.records.followUps).toMatchObject([{ id, note: 'Visited the new site' }]),
    );
  });
});
