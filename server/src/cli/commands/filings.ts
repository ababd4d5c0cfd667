import { type Command, Option } from 'commander';
import type { Context } from '../../context.ts';
import { ConflictError } from '../../http/problems.ts';
import { parseInput } from '../../http/schemas.ts';
import { listFilings } from '../../modules/filings/repository.ts';
import {
  type FilingListQuery,
  filingRejectionSchema,
  filingSchema,
} from '../../modules/filings/schemas.ts';
import { approveFiling, rejectFiling } from '../../modules/filings/service.ts';
import { createAction } from '../action.ts';
import { createLimitOption, parseId } from '../input.ts';
import { formatLocalDate, printLine, printTable } from '../output.ts';

async function runListFilings(
  { config, database }: Context,
  options: FilingListQuery,
): Promise<void> {
  printTable(await listFilings(database, options), (filing) => ({
    ID: filing.id,
    Company: filing.company,
    Contact: `${filing.contact}, ${filing.phone}`,
    Region: filing.region,
    Filed: `${formatLocalDate(filing.createdAt, config.timeZone)} by ${filing.userName}`,
    Note: filing.note,
  }));
}

async function runApproveFiling(context: Context, id: string): Promise<void> {
  const { status, company, userName } = await approveFiling(context, id);
  if (status === 'duplicate') {
    const detail = `${company} is already a customer, so the filing was marked duplicate`;
    throw new ConflictError('duplicate_value', detail);
  }
  printLine(`Approved. ${company} is now a customer of ${userName}.`);
}

async function runRejectFiling(context: Context, id: string, options: object): Promise<void> {
  const { company } = await rejectFiling(context, id, parseInput(filingRejectionSchema, options));
  printLine(`Rejected the filing of ${company}.`);
}

export function addFilingCommands(program: Command): void {
  program
    .command('list-filings')
    .description('list filings, newest first')
    .addOption(
      new Option('--status <status>', 'the status to list')
        .choices(filingSchema.shape.status.options)
        .default('submitted'),
    )
    .addOption(createLimitOption())
    .action(createAction(runListFilings));
  program
    .command('approve-filing')
    .description('create the customer and notify the filer')
    .argument('<id>', 'from list-filings', parseId)
    .action(createAction(runApproveFiling));
  program
    .command('reject-filing')
    .description('reject a filing and notify the filer')
    .argument('<id>', 'from list-filings', parseId)
    .requiredOption('--reason <text>', 'shown to the filer')
    .action(createAction(runRejectFiling));
}
