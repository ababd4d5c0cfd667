import { type Command, Option } from 'commander';
import type { Context } from '../../context.ts';
import type { PageQuery } from '../../database/pagination.ts';
import { parseInput } from '../../http/schemas.ts';
import { customerChangesSchema } from '../../modules/customers/schemas.ts';
import { updateCustomer } from '../../modules/customers/service.ts';
import { createAction } from '../action.ts';
import { createLimitOption, replaceEmptyWithNull, requireAnyOption } from '../input.ts';
import { printLine, printTable } from '../output.ts';
import {
  getCustomerId,
  getUserByIdentifier,
  listAllCustomers,
  listOwnedCustomerIds,
} from '../queries.ts';

type ListOptions = PageQuery & { search?: string; owner?: string; unassigned?: boolean };

async function runListCustomers(context: Context, { owner, ...query }: ListOptions): Promise<void> {
  const ownerUserId = owner ? (await getUserByIdentifier(context, owner)).id : undefined;
  printTable(await listAllCustomers(context, { ...query, ownerUserId }), (customer) => ({
    Company: customer.companyName,
    Phone: customer.contactPhone,
    Region: customer.region,
    Owner: customer.ownerEmail,
  }));
}

async function runAssignCustomer(
  context: Context,
  companyName: string,
  identifier: string,
): Promise<void> {
  const id = await getCustomerId(context, companyName);
  const owner = await getUserByIdentifier(context, identifier);
  const customer = await updateCustomer(context, id, { ownerUserId: owner.id });
  printLine(`Assigned ${customer.companyName} to ${owner.email}.`);
}

async function runReassignCustomers(
  context: Context,
  fromIdentifier: string,
  toIdentifier: string,
): Promise<void> {
  const previousOwner = await getUserByIdentifier(context, fromIdentifier);
  const owner = await getUserByIdentifier(context, toIdentifier);
  const ids = await listOwnedCustomerIds(context, previousOwner.id);
  await context.database.transaction().execute(async (database) => {
    for (const id of ids) {
      await updateCustomer({ ...context, database }, id, { ownerUserId: owner.id });
    }
  });
  printLine(`Customers moved from ${previousOwner.email} to ${owner.email}: ${ids.length}.`);
}

async function runUpdateCustomer(
  context: Context,
  companyName: string,
  options: object,
): Promise<void> {
  const changes = parseInput(customerChangesSchema, replaceEmptyWithNull(options));
  const customer = await updateCustomer(
    context,
    await getCustomerId(context, companyName),
    changes,
  );
  printLine(`Updated customer ${customer.companyName}.`);
}

function runUnassignCustomer(context: Context, companyName: string): Promise<void> {
  return runUpdateCustomer(context, companyName, { ownerUserId: null });
}

export function addCustomerCommands(program: Command): void {
  program
    .command('list-customers')
    .description('list customers and their owners')
    .option('--search <text>', 'part of a company name')
    .option('--owner <user>', "only this user's customers")
    .addOption(new Option('--unassigned', 'only customers without an owner').conflicts('owner'))
    .addOption(createLimitOption())
    .action(createAction(runListCustomers));
  program
    .command('assign-customer <customer> <user>')
    .description("set or change a customer's owner")
    .action(createAction(runAssignCustomer));
  program
    .command('unassign-customer <customer>')
    .description("remove a customer's owner")
    .action(createAction(runUnassignCustomer));
  program
    .command('reassign-customers <from> <to>')
    .description("move one user's customers to another")
    .action(createAction(runReassignCustomers));
  program
    .command('update-customer <customer>')
    .description('correct a customer')
    .option('--company-name <name>', 'new company name')
    .option('--contact-phone <phone>', 'phone number; "" unsets it')
    .option('--region <region>', 'region; "" unsets it')
    .hook('preAction', requireAnyOption)
    .action(createAction(runUpdateCustomer));
}
