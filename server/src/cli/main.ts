import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { loadConfig } from '../config.ts';
import { createContext } from '../context.ts';
import { ProblemError } from '../http/problems.ts';
import { parseInput } from '../http/schemas.ts';
import { newUserSchema } from '../modules/users/schemas.ts';
import { createUser } from '../modules/users/service.ts';

type CreateUserOptions = { name: string; email: string; phone: string; roles: string };

const program = new Command('admin').description('Administer a Plenum server.');

program
  .command('create-user')
  .description('create an account')
  .requiredOption('--name <name>', 'full name')
  .requiredOption('--email <email>', 'e-mail address')
  .requiredOption('--phone <phone>', 'phone number')
  .requiredOption('--roles <roles>', 'comma-separated: engineer, sales, inspector, admin')
  .requiredOption('--password-stdin', 'read the password from standard input')
  .action(async ({ name, email, phone, roles }: CreateUserOptions) => {
    const password = (await text(process.stdin)).replace(/\r?\n$/, '');
    const input = { name, email, phone, roles: roles.split(','), password };
    const context = createContext(loadConfig(process.env));
    try {
      const user = await createUser(context, parseInput(newUserSchema, input));
      console.log(`Created user ${user.email} (${user.id}).`);
    } finally {
      await context.pool.end();
    }
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ProblemError)) throw error;
  const details = (error.errors ?? []).map(({ path, message }) => `  ${path}: ${message}`);
  program.error([error.message, ...details].join('\n'));
}
