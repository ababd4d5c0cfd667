import { writeFile } from 'node:fs/promises';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { Context } from '../../context.ts';
import type { PageQuery } from '../../database/pagination.ts';
import { ValidationError } from '../../http/problems.ts';
import { parseInput } from '../../http/schemas.ts';
import { type DeviceChanges, deviceChangesSchema } from '../../modules/devices/schemas.ts';
import { updateDevice } from '../../modules/devices/service.ts';
import { type Paper, SHEET_LAYOUTS } from '../../modules/labels/layouts.ts';
import { createAction } from '../action.ts';
import {
  createLimitOption,
  parseList,
  parseNumber,
  replaceEmptyWithNull,
  requireAnyOption,
  resolveUserPath,
} from '../input.ts';
import { printLine, printTable } from '../output.ts';
import { getCustomerId, getDeviceId, getUserByIdentifier, listAllDevices } from '../queries.ts';

const SEARCH_HELP = 'part of a serial number or company name';

type Position = Pick<DeviceChanges, 'lat' | 'lng'>;
type ListOptions = PageQuery & { search?: string };
type UpdateOptions = {
  customer?: string;
  engineer?: string;
  position?: Position;
  newSeries?: boolean;
};
type LabelOptions = { output: string; paper: Paper; customer?: string; search?: string };

function parsePosition(value: string): Position {
  if (value === '') return { lat: null, lng: null };

  const coordinates = parseList(value).map(parseNumber);
  if (coordinates.length !== 2) throw new InvalidArgumentError('Expected a form like 31.3,120.6.');
  return { lat: coordinates[0], lng: coordinates[1] };
}

async function runListDevices(context: Context, options: ListOptions): Promise<void> {
  printTable(await listAllDevices(context, options), (device) => ({
    Serial: device.serialNo,
    Model: device.model,
    Customer: device.companyName,
    'Last maintenance': device.lastMaintenanceAt,
    'Next due': device.nextMaintenanceAt,
    'QR code': device.qrCode,
  }));
}

async function runUpdateDevice(
  context: Context,
  serialNo: string,
  { customer, engineer, position, newSeries, ...fields }: UpdateOptions,
): Promise<void> {
  const id = await getDeviceId(context, serialNo);
  const changes = replaceEmptyWithNull({
    ...fields,
    ...position,
    isNewSeries: newSeries,
    customerId: customer && (await getCustomerId(context, customer)),
    responsibleEngineerId: engineer && (await getUserByIdentifier(context, engineer)).id,
  });
  await updateDevice(context, id, parseInput(deviceChangesSchema, changes));
  printLine(`Updated device ${serialNo}.`);
}

async function runPrintLabels(
  context: Context,
  serialNos: string[],
  { output, paper, customer, search }: LabelOptions,
): Promise<void> {
  // Loaded on demand, because pdfmake and its fonts would slow the start of every other command.
  const { MAX_LABEL_COUNT, renderLabelSheet } = await import('../../modules/labels/sheet.ts');

  const ids: string[] = [];
  for (const serialNo of serialNos) ids.push(await getDeviceId(context, serialNo));
  const customerId = customer ? await getCustomerId(context, customer) : undefined;

  const query = { ids, customerId, search, limit: MAX_LABEL_COUNT };
  const { items: devices, nextCursor } = await listAllDevices(context, query);
  if (devices.length === 0 || nextCursor) {
    const message = nextCursor
      ? `More than ${MAX_LABEL_COUNT} match. Select fewer by serial, --customer or --search`
      : 'No device matches the selection';
    throw new ValidationError([{ path: 'devices', message }]);
  }

  await writeFile(output, await renderLabelSheet(devices, context.config.companyName, paper));
  printLine(`Labels written to ${output}: ${devices.length}. Print at 100% scale.`);
}

export function addDeviceCommands(program: Command): void {
  program
    .command('list-devices')
    .description('list devices')
    .option('--search <text>', SEARCH_HELP)
    .addOption(createLimitOption())
    .action(createAction(runListDevices));
  program
    .command('update-device <serial>')
    .summary('correct a device')
    .description('Correct a device. An empty value, as in --customer "", unsets an optional field.')
    .option('--serial-no <serial>', 'new serial number')
    .option('--qr-code <payload>', 'content of the QR label')
    .option('--model <model>', 'model name')
    .option('--series <series>', 'series name')
    .option('--new-series', 'mark as new series, which has inverter parameters')
    .option('--no-new-series', 'mark as not new series')
    .option('--customer <customer>', 'company name')
    .option('--engineer <user>', 'responsible engineer')
    .option('--position <lat,lng>', 'decimal degrees', parsePosition)
    .option('--last-maintenance-at <date>', 'YYYY-MM-DD; may be earlier than the stored date')
    .option('--maintenance-interval-days <days>', 'days between services', parseNumber)
    .option('--inspection-due-at <date>', 'YYYY-MM-DD')
    .hook('preAction', requireAnyOption)
    .action(createAction(runUpdateDevice));
  program
    .command('print-labels')
    .description('write a PDF sheet of QR labels')
    .argument('[serials...]', 'the devices to print; by default, all')
    .requiredOption('--output <file>', 'the PDF file to write', resolveUserPath)
    .option('--customer <customer>', "only this customer's devices")
    .option('--search <text>', SEARCH_HELP)
    .addOption(
      new Option('--paper <size>', 'label stock').choices(Object.keys(SHEET_LAYOUTS)).default('a4'),
    )
    .action(createAction(runPrintLabels));
}
