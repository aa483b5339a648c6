import { z } from 'zod';
import { KNOWN_VALUES } from '../../core/knownValues.ts';
import { LIMITS } from '../../domain/limits.ts';
import { GENDERS, PAYOUT_ACCOUNT_STATUSES, ROLES } from '../../domain/model.ts';
import { centsSchema, countSchema, lineSchema } from './common.ts';

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const genderSchema = z.enum(GENDERS).meta({ id: 'Gender' });
export const payoutAccountStatusSchema = z.enum(PAYOUT_ACCOUNT_STATUSES).meta({ id: 'PayoutAccountStatus' });

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .refine((email) => /@.+\./.test(email), EMAIL_MESSAGE);

const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => KNOWN_VALUES.country.includes(code), 'Use a two-letter country code, such as US.');

const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((code) => KNOWN_VALUES.language.includes(code), 'Use a two-letter language code, such as en.');

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const signInSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'),
  })
  .meta({ id: 'SignIn' });

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().describe('Empty until the user enters one.'),
    roles: z.array(roleSchema),
    birthYear: z.int().nullable(),
    country: z.string().nullable(),
    gender: genderSchema.nullable(),
    languages: z.array(z.string()),
    payoutAccountId: z.string().nullable(),
    payoutStatus: payoutAccountStatusSchema,
    pushEnabled: z.boolean(),
    submissionEmailEnabled: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export const profileUpdateSchema = z
  .object({
    displayName: lineSchema.min(1).max(LIMITS.displayNameLength),
    roles: z.array(roleSchema).overwrite(removeDuplicates).min(1),
    birthYear: z.int().nullable().describe(`Must give an age from ${LIMITS.age.min} to ${LIMITS.age.max}.`),
    country: countrySchema.nullable(),
    gender: genderSchema.nullable(),
    languages: z.array(languageSchema).overwrite(removeDuplicates).max(LIMITS.languageCount),
    pushEnabled: z.boolean(),
    submissionEmailEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export const deletionSummarySchema = z
  .object({
    unpaidCents: centsSchema.describe('Approved rewards that are not paid yet.'),
    inReviewCents: centsSchema,
    payoutStatus: payoutAccountStatusSchema,
    inProgressCount: countSchema,
    publishedProjectCount: countSchema,
    refundCents: centsSchema.describe('What closing the published projects refunds now.'),
  })
  .meta({ id: 'DeletionSummary' });

export type SignIn = z.output<typeof signInSchema>;
export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
export type DeletionSummary = z.output<typeof deletionSummarySchema>;
