import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const commaSeparatedListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const settingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  PAYMENT_SERVICE_URL: httpUrlSchema,
  PAYMENT_SERVICE_KEY: z.string().min(1),
  PAYMENT_WEBHOOK_SECRET: z
    .string()
    .regex(/^(whsec_)?[A-Za-z0-9+/]{32,}={0,2}$/, 'expected at least 24 bytes in base64'),
  TRUST_PROXY: commaSeparatedListSchema.optional(),
  CORS_ORIGINS: commaSeparatedListSchema.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  MAX_EVENT_LOOP_DELAY_MS: z.coerce.number().int().min(0).default(1000),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {
  override name = 'SettingsError';
}

/** Throws a SettingsError that names every missing or malformed variable. An empty variable is missing. */
export function parseSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is malformed: ${issue.message}` : `${name} is missing`;
  });
  throw new SettingsError(`Invalid settings:\n${problems.join('\n')}`);
}

export function readSettingsOrExit<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  try {
    return parseSettings(schema, process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
