import { parseArgs } from 'node:util';
import { z } from 'zod';
import { liftSuspension, suspendAccount } from '../services/moderation.ts';
import { exitWithUsage, runCommand } from './runCommand.ts';

const { values, positionals } = parseArgs({ options: { lift: { type: 'boolean' } }, allowPositionals: true });
const emailOrId =
  z.union([z.guid(), z.string().includes('@')]).safeParse(positionals[0]).data ??
  exitWithUsage('suspend-account -- <email or user id> [--lift]');

await runCommand(async (context) => {
  await (values.lift ? liftSuspension : suspendAccount)(context, emailOrId);
  console.log(`Account ${emailOrId} is ${values.lift ? 'no longer suspended' : 'suspended'}.`);
});
