import { screen } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { buildOrder } from '../support/salesRecords';
import { createTestApp, enterText, launchApp, pressButton, selectOption } from '../support/testApp';

const SEARCH_LABEL = 'Company, phone, serial, order';

function openDetail(order = buildOrder(), roles = ['engineer']) {
  return launchApp({ path: `orders/${order.id}`, roles, records: { orders: [order] } });
}

function openForm(query = '') {
  const device = buildDevice();
  return launchApp({ path: `new-order/${device.id}${query}`, records: { devices: [device] } });
}

async function listOrderNumbers() {
  return (await screen.findAllByText(/^SO-/)).map((element) => element.props.children);
}

describe('the order list', () => {
  it('filters by status', async () => {
    const orders = [
      buildOrder({ orderNo: 'SO-1' }),
      buildOrder({ orderNo: 'SO-2', status: 'closed' }),
    ];
    await launchApp({ path: 'orders', records: { orders } });

    await selectOption('Closed');

    expect(await listOrderNumbers()).toEqual(['SO-2']);
  });

  it("filters to the user's own orders", async () => {
    const app = await createTestApp({ records: { orders: [buildOrder({ orderNo: 'SO-1' })] } });
    app.server.records.orders.push(buildOrder({ orderNo: 'SO-2', engineerId: app.account.id }));
    await app.launch('orders');

    await selectOption('Mine');

    expect(await listOrderNumbers()).toEqual(['SO-2']);
  });

  it('filters the cached orders offline', async () => {
    const orders = [
      buildOrder({ orderNo: 'SO-1' }),
      buildOrder({ orderNo: 'SO-2', serialNo: 'AC-2025-007' }),
    ];
    const app = await launchApp({ path: 'orders', records: { orders } });
    await screen.findByText('SO-1');
    app.server.isOffline = true;

    await enterText(SEARCH_LABEL, 'ac-2025');

    await screen.findByText(/^Stale/);
    expect(await listOrderNumbers()).toEqual(['SO-2']);
  });

  it('does not report "No results" offline if only some orders are cached', async () => {
    const orders = Array.from({ length: 200 }, () => buildOrder());
    const app = await launchApp({ path: 'orders', records: { orders } });
    await screen.findAllByText('Oil leak');
    app.server.isOffline = true;

    await enterText(SEARCH_LABEL, 'harbor');

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  });

  it("shows one device's orders", async () => {
    const device = buildDevice();
    const orders = [
      buildOrder({ orderNo: 'SO-1' }),
      buildOrder({ orderNo: 'SO-2', deviceId: device.id }),
    ];

    await launchApp({
      path: `orders?deviceId=${device.id}`,
      records: { orders, devices: [device] },
    });

    expect(await listOrderNumbers()).toEqual(['SO-2']);
  });
});

describe('opening an order', () => {
  it('leads from the list through the device picker to the new order', async () => {
    await launchApp({ path: 'orders', records: { devices: [buildDevice({ serialNo: 'AC-7' })] } });
    await pressButton('New service order');
    await pressButton(/^AC-7/);
    await enterText('Fault', 'Will not start');

    await pressButton('Open order');

    expect(await screen.findByRole('heading', { name: 'PLN-1' })).toBeOnTheScreen();
    expect(screen.getByText('Will not start')).toBeOnTheScreen();
  });

  it('starts with the fault of an alert', async () => {
    await openForm('?fault=High%20temperature');

    expect(await screen.findByDisplayValue('High temperature')).toBeOnTheScreen();
  });

  it('opens one order when it is retried after a lost response', async () => {
    const app = await openForm('?fault=Leak');
    app.server.lostResponses.add('openOrder');
    await pressButton('Open order');
    await screen.findAllByText(/Can't reach the server/);
    app.server.lostResponses.clear();

    await pressButton('Open order');

    await screen.findByText('Timeline');
    expect(app.server.records.orders).toHaveLength(1);
  });

  it('asks before discarding a typed fault', async () => {
    await openForm();
    await enterText('Fault', 'Will not start');

    await pressButton('Go back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('order detail', () => {
  it('starts an order', async () => {
    await openDetail();

    await pressButton('Start work');
    await pressButton('Start now');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('shows the colleague who started the order first', async () => {
    const order = buildOrder();
    const app = await openDetail(order);
    await pressButton('Start work');
    Object.assign(order, { status: 'in_progress', engineerName: 'Tomás Reyes' });
    app.server.refuse('startOrder', 409, 'order_already_started');

    await pressButton('Start now');

    expect(await screen.findByText('Tomás Reyes')).toBeOnTheScreen();
  });

  it('closes an order with a note', async () => {
    await openDetail();
    await pressButton('Close order');
    await enterText('Work done', 'Replaced the seal');

    await pressButton('Save and close order');

    expect(await screen.findByText('Replaced the seal')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close order' })).toBeNull();
  });

  it('keeps the closing note when the sheet is dismissed', async () => {
    await openDetail();
    await pressButton('Close order');
    await enterText('Work done', 'Replaced the');
    await pressButton('Close');

    await pressButton('Close order');

    expect(await screen.findByDisplayValue('Replaced the')).toBeOnTheScreen();
  });

  it('says that a note was not added to an order that is already closed', async () => {
    const app = await openDetail();
    app.server.refuse('closeOrder', 409, 'order_already_closed');
    await pressButton('Close order');
    await enterText('Work done', 'Replaced the seal');

    await pressButton('Save and close order');

    expect(await screen.findByText(/this note wasn't added/)).toBeOnTheScreen();
  });

  it('offers sales no actions', async () => {
    await openDetail(buildOrder(), ['sales']);

    await screen.findByText('Oil leak');

    expect(screen.queryByRole('button', { name: /Start work|Close order/ })).toBeNull();
  });
});
