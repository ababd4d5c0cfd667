import type { Command } from 'commander';
import type { Context } from '../../context.ts';
import type { PageQuery } from '../../database/pagination.ts';
import { parseInput } from '../../http/schemas.ts';
import { listManuals } from '../../modules/manuals/repository.ts';
import { MAX_MANUAL_MEGABYTES, newManualSchema } from '../../modules/manuals/schemas.ts';
import { createManual, deleteManual } from '../../modules/manuals/service.ts';
import { createAction } from '../action.ts';
import { assertFileExists, createLimitOption, parseId, resolveUserPath } from '../input.ts';
import { printLine, printTable } from '../output.ts';

async function runAddManual(context: Context, filePath: string, options: object): Promise<void> {
  await assertFileExists(filePath);
  const manual = await createManual(context, parseInput(newManualSchema, options), filePath);
  printLine(`Added manual ${manual.id} to ${context.config.mediaDirectory}.`);
}

async function runListManuals({ database }: Context, options: PageQuery): Promise<void> {
  printTable(await listManuals(database, options), (manual) => ({
    ID: manual.id,
    Model: manual.model,
    Title: manual.title,
    Size: `${Math.ceil(manual.sizeBytes / 1024)} KB`,
  }));
}

async function runDeleteManual(context: Context, id: string): Promise<void> {
  await deleteManual(context, id);
  printLine(`Deleted manual ${id}.`);
}

export function addManualCommands(program: Command): void {
  program
    .command('add-manual')
    .description('add a PDF to the Toolbox')
    .argument('<file>', `a PDF of at most ${MAX_MANUAL_MEGABYTES} MB`, resolveUserPath)
    .requiredOption('--model <model>', 'the model that it describes')
    .requiredOption('--title <title>', 'the title shown in the app')
    .action(createAction(runAddManual));
  program
    .command('list-manuals')
    .description('list manuals')
    .addOption(createLimitOption())
    .action(createAction(runListManuals));
  program
    .command('delete-manual')
    .description('delete a manual and its file')
    .argument('<id>', 'from list-manuals', parseId)
    .action(createAction(runDeleteManual));
}
