import type { Command } from 'commander';
import type { Context } from '../../context.ts';
import type { PageQuery } from '../../database/pagination.ts';
import { parseInput } from '../../http/schemas.ts';
import { ROLES } from '../../modules/auth/permissions.ts';
import { listUsers } from '../../modules/users/repository.ts';
import { newUserSchema, userChangesSchema } from '../../modules/users/schemas.ts';
import { createUser, updateUser } from '../../modules/users/service.ts';
import { createAction } from '../action.ts';
import {
  createLimitOption,
  createPasswordOption,
  parseList,
  readPassword,
  requireAnyOption,
} from '../input.ts';
import { printLine, printTable } from '../output.ts';
import { getUserByIdentifier, listOwnedCustomerIds } from '../queries.ts';

const ROLES_HELP = `comma-separated: ${ROLES.join(', ')}`;

async function runCreateUser(context: Context, options: object): Promise<void> {
  const input = parseInput(newUserSchema, { ...options, password: await readPassword() });
  const user = await createUser(context, input);
  printLine(`Created user ${user.email} (${user.id}).`);
}

async function runListUsers({ database }: Context, options: PageQuery): Promise<void> {
  printTable(await listUsers(database, options), (user) => ({
    Name: user.name,
    'E-mail': user.email,
    Phone: user.phone,
    Roles: user.roles.join(', '),
    Status: user.isActive ? 'active' : 'deactivated',
  }));
}

async function runUpdateUser(context: Context, identifier: string, changes: object): Promise<void> {
  const { id } = await getUserByIdentifier(context, identifier);
  const user = await updateUser(context, id, parseInput(userChangesSchema, changes));
  printLine(`Updated user ${user.email}.`);
}

function runSetRoles(context: Context, identifier: string, roles: string[]): Promise<void> {
  return runUpdateUser(context, identifier, { roles });
}

async function runResetPassword(context: Context, identifier: string): Promise<void> {
  await runUpdateUser(context, identifier, { password: await readPassword() });
}

function runActivateUser(context: Context, identifier: string): Promise<void> {
  return runUpdateUser(context, identifier, { isActive: true });
}

async function runDeactivateUser(context: Context, identifier: string): Promise<void> {
  const { id, email } = await getUserByIdentifier(context, identifier);
  await updateUser(context, id, { isActive: false });
  printLine(`Deactivated user ${email}.`);

  const customerCount = (await listOwnedCustomerIds(context, id)).length;
  if (customerCount > 0) {
    printLine(`Customers still assigned: ${customerCount}. Move them with reassign-customers.`);
  }
}

export function addUserCommands(program: Command): void {
  program
    .command('create-user')
    .description('create an account')
    .requiredOption('--name <name>', 'full name')
    .requiredOption('--email <email>', 'e-mail address')
    .requiredOption('--phone <phone>', 'phone number')
    .requiredOption('--roles <roles>', ROLES_HELP, parseList)
    .addOption(createPasswordOption())
    .action(createAction(runCreateUser));
  program
    .command('list-users')
    .description('list accounts')
    .addOption(createLimitOption())
    .action(createAction(runListUsers));
  program
    .command('update-user <user>')
    .description('correct contact details')
    .option('--name <name>', 'new full name')
    .option('--email <email>', 'new e-mail address')
    .option('--phone <phone>', 'new phone number')
    .hook('preAction', requireAnyOption)
    .action(createAction(runUpdateUser));
  program
    .command('set-roles <user>')
    .description("replace a user's roles")
    .argument('<roles>', ROLES_HELP, parseList)
    .action(createAction(runSetRoles));
  program
    .command('reset-password <user>')
    .description('set a password and end all sessions')
    .addOption(createPasswordOption())
    .action(createAction(runResetPassword));
  program
    .command('deactivate-user <user>')
    .description('block sign-in and end all sessions')
    .action(createAction(runDeactivateUser));
  program
    .command('activate-user <user>')
    .description('allow sign-in again')
    .action(createAction(runActivateUser));
}
