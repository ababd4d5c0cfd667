import { screen } from '@testing-library/react-native';
import { DEMO_MODELS } from '../../dev/demo/demoModels';
import { buildDevice } from '../support/records';
import {
  enterText,
  launchApp,
  pressButton,
  scanCode,
  selectOption,
  waitForTextRemoval,
} from '../support/testApp';
import { buildCommonFault, buildFaultCode, buildManual } from '../support/toolboxRecords';

/** Signs in on Home, then restarts without a connection at `path`. */
async function restartOffline(path, records) {
  const app = await launchApp({ records });
  await Promise.all(Object.keys(records).map(app.waitForReferenceData));
  app.server.isOffline = true;
  await app.restart(path);
}

describe('fault codes', () => {
  it('leads from Home through a search to the remedy', async () => {
    const faultCodes = [buildFaultCode(), buildFaultCode({ code: 'E03', title: 'Overload' })];
    await launchApp({ roles: ['sales'], records: { faultCodes } });
    await pressButton(/^Toolbox/);
    await pressButton(/^Fault codes/);

    await enterText('Code or fault name', 'e-12');
    await waitForTextRemoval('Overload');
    await pressButton(/Phase loss/);

    expect(await screen.findByText('Replace the fuse.')).toBeOnTheScreen();
  });

  it('lists E2 before E10', async () => {
    const faultCodes = [buildFaultCode({ code: 'E10' }), buildFaultCode({ code: 'E2' })];
    await launchApp({ path: 'fault-codes', records: { faultCodes } });

    const codes = await screen.findAllByText(/^E\d+$/);

    expect(codes.map((code) => code.props.children)).toEqual(['E2', 'E10']);
  });

  it("opens a code in a gateway's spelling", async () => {
    await launchApp({ path: 'fault-codes/e-12', records: { faultCodes: [buildFaultCode()] } });

    expect(await screen.findByText('Fault code E12')).toBeOnTheScreen();
  });

  it('says that a code is unknown', async () => {
    await launchApp({ path: 'fault-codes/E99', records: { faultCodes: [buildFaultCode()] } });

    expect(await screen.findByText('Unknown fault code')).toBeOnTheScreen();
  });

  it('shows a code offline that was never opened', async () => {
    await restartOffline('fault-codes/E12', { faultCodes: [buildFaultCode()] });

    expect(await screen.findByText('A supply fuse has blown.')).toBeOnTheScreen();
  });
});

describe('common faults', () => {
  it('finds a symptom by a part named in its causes', async () => {
    const beltFault = buildCommonFault({ symptom: 'Belts squeal', causes: ['Tension low'] });
    const commonFaults = [beltFault, buildCommonFault()];
    await launchApp({ path: 'common-faults', records: { commonFaults } });
    await screen.findByText('Belts squeal');

    await enterText('Symptom or part', 'separator');

    await waitForTextRemoval('Belts squeal');
    expect(screen.getByText('Safety valve blows')).toBeOnTheScreen();
  });

  it('shows the checks offline', async () => {
    await restartOffline('common-faults', { commonFaults: [buildCommonFault()] });

    await pressButton(/Safety valve blows/);

    expect(await screen.findByText('Read the pressure drop.')).toBeOnTheScreen();
  });
});

describe('manuals', () => {
  const manuals = [buildManual(), buildManual({ model: 'FS-37', title: 'Parts list' })];

  it('lists only the manuals of the linked model', async () => {
    await launchApp({ path: 'manuals?model=fs-37', records: { manuals } });

    expect(await screen.findByText('Parts list · 2.0 MB')).toBeOnTheScreen();
    expect(screen.queryByText(/Operating manual/)).toBeNull();
  });

  it('offers all manuals when the linked model has none', async () => {
    await launchApp({ path: 'manuals?model=PM-7', records: { manuals } });

    await pressButton('Show all manuals');

    expect(await screen.findByText(/Operating manual/)).toBeOnTheScreen();
  });

  it('lists an opened manual as on this phone', async () => {
    await launchApp({ path: 'manuals', records: { manuals } });
    await pressButton(/Parts list/);
    await screen.findByText('Page 1 of 3');
    await pressButton('Go back');

    await selectOption('On this phone');

    expect(await screen.findByText(/Parts list/)).toBeOnTheScreen();
    expect(screen.queryByText(/Operating manual/)).toBeNull();
  });

  it('says that a linked manual no longer exists', async () => {
    await launchApp({ path: `manuals/${crypto.randomUUID()}`, records: { manuals } });

    expect(await screen.findByText('Manual not found')).toBeOnTheScreen();
  });
});

describe('device lookup', () => {
  const device = buildDevice({ serialNo: 'AC-2024-001', model: 'PM-75' });
  const records = { devices: [device], models: DEMO_MODELS };

  it('shows the ratings of a scanned device', async () => {
    await launchApp({ path: 'device-lookup', records });
    await pressButton('Scan the QR label');

    await scanCode(device.qrCode);
    await pressButton('Continue');

    expect(await screen.findByText('75 kW')).toBeOnTheScreen();
  });

  it('finds a device by its serial number offline', async () => {
    const app = await launchApp({ records });
    await Promise.all(['deviceIndex', 'models'].map(app.waitForReferenceData));
    app.server.isOffline = true;
    await app.restart('device-lookup');

    await enterText('Serial number or company', 'ac-2024');
    await pressButton(/AC-2024-001/);

    expect(await screen.findByText('75 kW')).toBeOnTheScreen();
  });
});
