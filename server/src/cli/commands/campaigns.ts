import { type Command, Option } from 'commander';
import type { Context } from '../../context.ts';
import { parseInput } from '../../http/schemas.ts';
import { ROLES } from '../../modules/auth/permissions.ts';
import { newNoticeSchema } from '../../modules/notifications/schemas.ts';
import { sendNotice } from '../../modules/notifications/service.ts';
import { createAction } from '../action.ts';
import { parseList } from '../input.ts';
import { printLine } from '../output.ts';

async function runSendCampaign(context: Context, options: object): Promise<void> {
  const { recipientCount } = await sendNotice(context, parseInput(newNoticeSchema, options));
  printLine(`Users notified: ${recipientCount}.`);
}

export function addCampaignCommands(program: Command): void {
  program
    .command('send-campaign')
    .description('send a notification to users')
    .requiredOption('--title <title>', 'the first line')
    .requiredOption('--body <text>', 'the message')
    .option('--roles <roles>', 'comma-separated roles of the recipients', parseList, [...ROLES])
    .option('--target-route <path>', 'the screen that it opens, such as /filings')
    .addOption(
      new Option('--category <category>', 'where the app lists it')
        .choices(newNoticeSchema.shape.category.options)
        .default('campaign'),
    )
    .action(createAction(runSendCampaign));
}
