import { z } from 'zod';

import type { Environment } from '../../e2e/support/startEnvironment';

export const captureOptionsSchema = z.object({
  theme: z.enum(['dark', 'light']).optional(),
  width: z.enum(['390', '320']).optional(),
  scale: z.coerce.number().min(1).max(3).default(1),
});

/** What capture.ts passes to Playwright's processes. */
export type CaptureRun = z.output<typeof captureOptionsSchema> & { environment: Environment };

export function getCaptureRun(): CaptureRun {
  const serializedRun: unknown = process.env.CAPTURE_RUN;
  if (typeof serializedRun !== 'string')
    throw new Error('CAPTURE_RUN is not set. Run the scenes with npm run screenshots.');
  return JSON.parse(serializedRun) as CaptureRun;
}
