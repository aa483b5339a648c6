import { z } from 'zod';
import { takeDownProject } from '../services/moderation.ts';
import { exitWithUsage, runCommand } from './runCommand.ts';

const projectId =
  z.guid().safeParse(process.argv[2]).data ?? exitWithUsage('take-down-project -- <project id>');

await runCommand(async (context) => {
  await takeDownProject(context, projectId);
  console.log(`Project ${projectId} is taken down. A running server sends its refund.`);
});
