import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  buildUser,
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getItemIds,
  PASSWORD,
} from './support/factories.ts';
import { expectOneErrorLine, runScript, workingDirectory } from './support/installation.ts';
import { decodeLabel } from './support/labels.ts';
import { getDatabaseUrl } from './support/postgres.ts';
import { createClient } from './support/server.ts';

const admin = await createAdminClient();

const runCommand = (...commandArguments) => runScript('admin', commandArguments);
const signIn = (identifier, password) =>
  createClient().post('/auth/login').send({ identifier, password });
const writeWorkingFile = (name, content) => writeFile(path.join(workingDirectory, name), content);

/** Returns the ID in the row of the command's table that contains `text`. */
async function findListedId(command, text) {
  const { stdout } = await runCommand(command);
  return stdout
    .split('\n')
    .find((line) => line.includes(text))
    .match(/[\da-f-]{36}/)[0];
}

describe('users', () => {
  it('creates an account that can sign in', async () => {
    const { name, email, phone } = buildUser();
    const options = ['--name', name, '--email', email, '--phone', phone, '--roles', 'admin'];

    await runScript('admin', ['create-user', ...options, '--password-stdin'], {
      input: `${PASSWORD}\n`,
    });

    expect((await signIn(email, PASSWORD)).body.user.roles).toEqual(['admin']);
  });

  it('sets the roles of a user who is named by phone number', async () => {
    const { user } = await createSignedInClient();

    await runCommand('set-roles', user.phone, 'sales, inspector');

    expect((await signIn(user.email, PASSWORD)).body.user.roles).toEqual(['sales', 'inspector']);
  });

  it('changes an e-mail address', async () => {
    const { user } = await createSignedInClient();

    await runCommand('update-user', user.email, '--email', 'renamed@example.com');

    await signIn('renamed@example.com', PASSWORD).expect(200);
  });

  it('resets a password', async () => {
    const { user } = await createSignedInClient();

    await runScript('admin', ['reset-password', user.email, '--password-stdin'], {
      input: 'new password',
    });

    await signIn(user.email, 'new password').expect(200);
  });

  it('blocks sign-in from deactivation until activation', async () => {
    const { user } = await createSignedInClient();

    await runCommand('deactivate-user', user.email);
    await signIn(user.email, PASSWORD).expect(401);

    await runCommand('activate-user', user.email);
    await signIn(user.email, PASSWORD).expect(200);
  });

  it('spells out terminal escapes in a table', async () => {
    await createSignedInClient({ name: 'Eve\u001B[2J\u009B\u202E\nX' });

    const { stdout } = await runCommand('list-users');

    expect(stdout).toContain(String.raw`Eve\u{1b}[2J\u{9b}\u{202e} X`);
  });
});

describe('customers', () => {
  it('assigns a customer that is named in another letter case', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });
    const customer = await createCustomer();

    await runCommand('assign-customer', customer.companyName.toUpperCase(), sales.user.email);

    expect(getItemIds(await sales.get('/customers'))).toEqual([customer.id]);
  });

  it("moves one user's customers to another", async () => {
    const { sales, customer } = await createSalesAccount();
    const successor = await createSignedInClient({ roles: ['sales'] });

    await runCommand('reassign-customers', sales.user.email, successor.user.email);

    expect(getItemIds(await successor.get('/customers'))).toEqual([customer.id]);
  });

  it('lists a customer as unassigned after its owner is removed', async () => {
    const { customer } = await createSalesAccount();
    const { customer: assignedCustomer } = await createSalesAccount();
    await runCommand('unassign-customer', customer.companyName);

    const { stdout } = await runCommand('list-customers', '--unassigned');

    expect(stdout).toContain(customer.companyName);
    expect(stdout).not.toContain(assignedCustomer.companyName);
  });
});

describe('devices', () => {
  it('corrects a maintenance date backwards and keeps the other fields', async () => {
    const { device, customer } = await createSalesAccount({
      lastMaintenanceAt: '2024-06-01',
      isNewSeries: true,
    });

    await runCommand('update-device', device.serialNo, '--last-maintenance-at', '2024-01-06');

    expect((await admin.get(`/devices/${device.id}`)).body).toMatchObject({
      lastMaintenanceAt: '2024-01-06',
      isNewSeries: true,
      customerId: customer.id,
    });
  });

  it('unsets the fields whose option is empty', async () => {
    const { device } = await createSalesAccount({ lat: 1, lng: 2 });

    await runCommand('update-device', device.serialNo, '--customer', '', '--position', '');

    expect((await admin.get(`/devices/${device.id}`)).body).toMatchObject({
      customerId: null,
      lat: null,
      lng: null,
    });
  });

  it("prints a label that decodes to the device's qrCode", async () => {
    const device = await createDevice();

    await runCommand('print-labels', device.serialNo, '--output', 'labels.pdf');

    const pdf = await readFile(path.join(workingDirectory, 'labels.pdf'));
    expect(await decodeLabel(pdf, 0)).toBe(device.qrCode);
  });
});

describe('gateways', () => {
  async function sendSample(token) {
    const { serialNo } = await createDevice();
    const samples = [{ serialNo, ts: new Date().toISOString(), tempC: 80 }];
    return createClient(token.trim()).post('/ingest/telemetry').send({ samples });
  }

  it('prints only a working token on standard output', async () => {
    const { stdout } = await runCommand('create-gateway', 'Plant 1', '--fleet-wide');

    expect((await sendSample(stdout)).body.acceptedCount).toBe(1);
  });

  it('revokes a listed gateway', async () => {
    const { stdout } = await runCommand('create-gateway', 'Plant 2', '--serials', 'A1,A2');

    await runCommand('revoke-gateway', await findListedId('list-gateways', 'A1, A2'));

    expect((await sendSample(stdout)).status).toBe(401);
  });
});

describe('filings', () => {
  async function submitFiling(company) {
    const sales = await createSignedInClient({ roles: ['sales'] });
    const filing = { id: randomUUID(), company, contact: 'Li Wei', phone: '13800138000' };
    await sales.post('/filings').send(filing).expect(201);
    return { sales, id: filing.id };
  }

  it('approves a listed filing', async () => {
    const { sales } = await submitFiling('Bolt Works');

    await runCommand('approve-filing', await findListedId('list-filings', 'Bolt Works'));

    expect((await sales.get('/customers')).body.items).toMatchObject([
      { companyName: 'Bolt Works' },
    ]);
  });

  it('rejects a filing with a reason', async () => {
    const { sales, id } = await submitFiling('Core Plastics');

    await runCommand('reject-filing', id, '--reason', 'Closed');

    expect((await sales.get('/filings')).body.items).toMatchObject([{ rejectionReason: 'Closed' }]);
  });

  it('fails to approve a company that has since become a customer', async () => {
    const { id } = await submitFiling('Delta Foods');
    await createCustomer({ companyName: 'Delta Foods' });

    const result = await runCommand('approve-filing', id);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('duplicate') });
  });
});

describe('manuals', () => {
  async function addManual(title) {
    await writeWorkingFile('manual.pdf', '%PDF-1.4\n%%EOF\n');
    await runCommand('add-manual', 'manual.pdf', '--model', 'PM-75', '--title', title);
  }
  const listTitles = async () => (await admin.get('/manuals')).body.items.map(({ title }) => title);

  it('adds a manual', async () => {
    await addManual('Service manual');

    expect(await listTitles()).toContain('Service manual');
  });

  it('deletes a listed manual', async () => {
    await addManual('Old edition');

    await runCommand('delete-manual', await findListedId('list-manuals', 'Old edition'));

    expect(await listTitles()).not.toContain('Old edition');
  });
});

it('sends a campaign to the given roles', async () => {
  const sales = await createSignedInClient({ roles: ['sales'] });
  const engineer = await createSignedInClient({ roles: ['engineer'] });

  await runCommand('send-campaign', '--title', 'Offer', '--body', 'Ends May', '--roles', 'sales');

  expect((await sales.get('/notifications')).body.items).toMatchObject([
    { category: 'campaign', title: 'Offer' },
  ]);
  expect((await engineer.get('/notifications')).body.items).toEqual([]);
});

describe('import', () => {
  it('imports a filled-in template from the directory in which the command was typed', async () => {
    const { stdout: template } = await runCommand('print-template', 'customers');
    await writeWorkingFile('customers.csv', `${template}Echo Glass,13800138000,East,\n`);

    const result = await runCommand('import', 'customers', 'customers.csv');

    expect(result).toEqual({
      exitCode: 0,
      stdout: 'Created 1, updated 0.\n',
      stderr: 'Processed 1 of 1 rows\n',
    });
  });

  it('stores nothing with --dry-run', async () => {
    await writeWorkingFile('dry.csv', 'Company\nFoxtrot Paper');

    const { stdout } = await runCommand('import', 'customers', 'dry.csv', '--dry-run');

    expect(stdout).toContain('would create 1');
    expect((await admin.get('/customers?q=Foxtrot')).body.items).toEqual([]);
  });

  it('names the flag that settles an ambiguous date', async () => {
    await writeWorkingFile('devices.csv', 'Serial,Model,Last service\nA1,PM-75,03/04/2023');

    const result = await runCommand('import', 'devices', 'devices.csv');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--date-order') });
  });

  it('does not overwrite a file with a template', async () => {
    await writeWorkingFile('stock.csv', 'filled in');

    await runCommand('print-template', 'stock', '--output', 'stock.csv');

    expect(await readFile(path.join(workingDirectory, 'stock.csv'), 'utf8')).toBe('filled in');
  });
});

describe('exit codes', () => {
  it('prints help without a database', async () => {
    const result = await runScript('admin', ['--help'], { variables: { DATABASE_URL: '' } });

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('create-user') });
  });

  it.each([
    ['an unknown user', 1, ['activate-user', 'nobody@example.com'], 'was not found'],
    ['an unknown role', 1, ['set-roles', admin.user.email, 'owner'], 'roles'],
    ['a missing file', 1, ['import', 'stock', 'absent.csv'], 'absent.csv'],
    ['a malformed id', 2, ['revoke-gateway', '7'], 'Expected the UUID'],
    ['a correction without options', 2, ['update-device', 'A1'], 'at least one option'],
  ])('reports %s in one line with exit code %i', async (_case, exitCode, command, expectedText) => {
    const result = await runCommand(...command);

    expectOneErrorLine(result, expectedText, exitCode);
  });

  it.each([
    ['unset', '', 'DATABASE_URL: Not set'],
    ['unreachable', `postgres:///plenum?host=${workingDirectory}`, 'Cannot connect'],
    ['unmigrated', getDatabaseUrl('postgres'), 'npm run migrate'],
  ])('reports an %s database in one line with exit code 3', async (_case, url, expectedText) => {
    const result = await runScript('admin', ['list-users'], { variables: { DATABASE_URL: url } });

    expectOneErrorLine(result, expectedText, 3);
  });
});
