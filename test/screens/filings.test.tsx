import { screen } from '@testing-library/react-native';
import { buildCustomer, buildFiling } from '../support/salesRecords';
import { enterText, launchApp, pressButton } from '../support/testApp';

function openList(records = {}) {
  return launchApp({ path: 'filings', roles: ['sales'], records });
}

async function submitFiling(phone = '+86 512 5550 7001') {
  await screen.findByText('No filings — add one');
  await pressButton('File a company');
  await enterText('Company', 'Maple Springs');
  await enterText('Contact', 'Wen Zhao');
  await enterText('Phone', phone);
  await pressButton('Submit filing');
}

function listSentIds(app) {
  return app.getRequests('createFiling').map((request) => request.body.id);
}

it('lists a new filing with its status', async () => {
  await openList();

  await submitFiling();

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(screen.getByText('Maple Springs')).toBeOnTheScreen();
});

it('starts the next filing with an empty form', async () => {
  await openList();
  await submitFiling();
  await screen.findByText('Submitted');

  await pressButton('File a company');

  expect(await screen.findByLabelText('Company')).toHaveDisplayValue('');
});

it.each(['123 456', '1234 5678 9012 3456', 'call 1234567'])(
  'refuses the phone number %s',
  async (phone) => {
    const app = await openList();

    await submitFiling(phone);

    expect(await screen.findByText('Enter a phone number of 7 to 15 digits')).toBeOnTheScreen();
    expect(listSentIds(app)).toEqual([]);
  },
);

it('resends the same filing after a lost response and a restart', async () => {
  const app = await openList();
  app.server.lostResponses.add('createFiling');
  await submitFiling();
  await screen.findAllByText(/Can't reach the server/);
  app.server.lostResponses.clear();
  await app.restart('filings/new');

  await pressButton('Submit filing');

  await screen.findByText('Submitted');
  const [firstRequest, secondRequest] = app.getRequests('createFiling');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('explains an id conflict, and then files under a new id', async () => {
  const app = await openList();
  app.server.refuse('createFiling', 409, 'id_conflict');
  await submitFiling();
  await screen.findByText(/Your earlier attempt was filed/);
  app.server.refusals.clear();

  await pressButton('Submit filing');

  await screen.findByText('Submitted');
  expect(new Set(listSentIds(app)).size).toBe(2);
});

it('shows the reason of a rejection', async () => {
  await openList({ filings: [buildFiling({ status: 'rejected', rejectionReason: 'Too far' })] });

  expect(await screen.findByText('Reason: Too far')).toBeOnTheScreen();
});

it('opens the customer of an approved filing', async () => {
  const customer = buildCustomer();
  await openList({
    customers: [customer],
    filings: [buildFiling({ status: 'approved', customerId: customer.id })],
  });

  await pressButton('Open customer');

  expect(await screen.findByRole('heading', { name: 'Acme Metal' })).toBeOnTheScreen();
});
