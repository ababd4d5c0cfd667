import { type Command, Option } from 'commander';
import type { Context } from '../../context.ts';
import type { PageQuery } from '../../database/pagination.ts';
import { parseInput } from '../../http/schemas.ts';
import { type Gateway, newGatewaySchema } from '../../modules/gateways/schemas.ts';
import { createGateway, listGateways, revokeGateway } from '../../modules/gateways/service.ts';
import { createAction } from '../action.ts';
import { createLimitOption, parseId, parseList, requireAnyOption } from '../input.ts';
import { formatLocalDate, printErrorLine, printLine, printTable } from '../output.ts';

const LISTED_SERIAL_NO_COUNT = 3;

type CreateOptions = { serials?: string[]; fleetWide?: boolean };

function formatScope({ isFleetWide, serialNos }: Gateway): string {
  if (isFleetWide) return 'whole fleet';
  const listedSerialNos = serialNos.slice(0, LISTED_SERIAL_NO_COUNT).join(', ');
  const omittedCount = serialNos.length - LISTED_SERIAL_NO_COUNT;
  return omittedCount > 0 ? `${listedSerialNos} and ${omittedCount} more` : listedSerialNos;
}

async function runCreateGateway(
  context: Context,
  name: string,
  { serials, fleetWide }: CreateOptions,
): Promise<void> {
  const input = parseInput(newGatewaySchema, { name, serialNos: serials, isFleetWide: fleetWide });
  const { id, token } = await createGateway(context, input);
  // Standard output holds only the token, so that a script can capture it.
  printErrorLine(`Created gateway ${id}. Its token is shown only once.`);
  printLine(token);
}

async function runListGateways(context: Context, options: PageQuery): Promise<void> {
  printTable(await listGateways(context, options), (gateway) => ({
    ID: gateway.id,
    Name: gateway.name,
    Devices: formatScope(gateway),
    Created: formatLocalDate(gateway.createdAt, context.config.timeZone),
    Status: gateway.revokedAt ? 'revoked' : 'active',
  }));
}

async function runRevokeGateway(context: Context, id: string): Promise<void> {
  await revokeGateway(context, id);
  printLine(`Revoked gateway ${id}.`);
}

export function addGatewayCommands(program: Command): void {
  program
    .command('create-gateway <name>')
    .description('create a gateway and print its token')
    .option('--serials <serials>', 'comma-separated devices that it may report', parseList)
    .addOption(new Option('--fleet-wide', 'it may report every device').conflicts('serials'))
    .hook('preAction', requireAnyOption)
    .action(createAction(runCreateGateway));
  program
    .command('list-gateways')
    .description('list gateways, newest first')
    .addOption(createLimitOption())
    .action(createAction(runListGateways));
  program
    .command('revoke-gateway')
    .description("revoke a gateway's token")
    .argument('<id>', 'from list-gateways', parseId)
    .action(createAction(runRevokeGateway));
}
