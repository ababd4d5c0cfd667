import { screen } from '@testing-library/react-native';
import { buildStock } from '../support/salesRecords';
import { enterText, launchApp, waitForTextRemoval } from '../support/testApp';

async function openMachineStock() {
  const machineStock = buildStock([{ model: 'PM-75' }, { model: 'FS-37' }]);
  const app = await launchApp({
    path: 'stock/machines',
    roles: ['sales'],
    records: { machineStock },
  });
  await screen.findByText('FS-37');
  return app;
}

function openPostTreatmentStock(items) {
  return launchApp({
    path: 'stock/post-treatment',
    records: { postTreatmentStock: buildStock(items) },
  });
}

it('names the channel of each machine quantity', async () => {
  await openMachineStock();

  expect(screen.getByLabelText('PM-75: Direct 4 · Distributor 9 · Public 0')).toBeOnTheScreen();
});

it('shows when the stock was loaded', async () => {
  await openMachineStock();

  expect(screen.getByText('Updated 6 Jan 2026 at 07:00')).toBeOnTheScreen();
});

it('filters models offline, ignoring case and hyphens', async () => {
  const app = await openMachineStock();
  app.server.isOffline = true;

  await enterText('Filter by model', 'pm75');

  await waitForTextRemoval('FS-37');
  expect(screen.getByText('PM-75')).toBeOnTheScreen();
});

it('says so before any stock is loaded', async () => {
  await launchApp({ path: 'stock/machines', roles: ['sales'] });

  expect(await screen.findByText('No stock loaded yet')).toBeOnTheScreen();
});

it('totals each post-treatment category over its models and channels', async () => {
  await openPostTreatmentStock([
    { category: 'dryer', model: 'RD-38', direct: 1, distributor: 2, public: 3 },
    { category: 'dryer', model: 'RD-65', direct: 10, distributor: 0, public: 0 },
    { category: 'tank', model: 'AT-600' },
  ]);

  expect(await screen.findByText('16 in stock · 2 models')).toBeOnTheScreen();
});

it('marks a model with no units in any channel', async () => {
  await openPostTreatmentStock([
    { category: 'drain', model: 'ED-10', direct: 0, distributor: 0, public: 0 },
  ]);

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
});
