import { Command, CommanderError } from 'commander';
import { ProblemError, ValidationError } from '../http/problems.ts';
import { SetupError } from '../process/setup-error.ts';
import { addCampaignCommands } from './commands/campaigns.ts';
import { addCustomerCommands } from './commands/customers.ts';
import { addDeviceCommands } from './commands/devices.ts';
import { addFilingCommands } from './commands/filings.ts';
import { addGatewayCommands } from './commands/gateways.ts';
import { addImportCommands } from './commands/imports.ts';
import { addManualCommands } from './commands/manuals.ts';
import { addUserCommands } from './commands/users.ts';
import { printErrorLine } from './output.ts';

const EXIT_CODES = { success: 0, refused: 1, usage: 2, setup: 3 };

/** Prints an expected failure and returns its exit code. Any other error keeps its stack trace. */
function reportError(error: unknown): number {
  // Commander has printed its own message.
  if (error instanceof CommanderError) {
    return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
  }
  if (error instanceof SetupError) {
    printErrorLine(`error: ${error.message}`);
    return EXIT_CODES.setup;
  }
  if (error instanceof ValidationError) {
    for (const { path, message } of error.errors ?? [])
      printErrorLine(`error: ${path}: ${message}`);
    return EXIT_CODES.refused;
  }
  if (error instanceof ProblemError || (error instanceof Error && 'syscall' in error)) {
    printErrorLine(`error: ${error.message}`);
    return EXIT_CODES.refused;
  }
  throw error;
}

const program = new Command('admin')
  .description(
    'Administer a Plenum server. Name a user by e-mail address or phone number, ' +
      'a customer by company name, and a device by serial number.',
  )
  .helpCommand(false)
  .exitOverride();

addUserCommands(program.commandsGroup('Users:'));
addImportCommands(program.commandsGroup('Import:'));
addCustomerCommands(program.commandsGroup('Customers:'));
addDeviceCommands(program.commandsGroup('Devices:'));
addGatewayCommands(program.commandsGroup('Gateways:'));
addFilingCommands(program.commandsGroup('Filings:'));
addManualCommands(program.commandsGroup('Manuals:'));
addCampaignCommands(program.commandsGroup('Campaigns:'));

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = reportError(error);
}
