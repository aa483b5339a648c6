import { TEST_LOGINS } from '../../testLogins.ts';
import type { Random } from '../Random.ts';
import type { SeedUser } from '../seedModel.ts';

const PARTICIPANT_COUNT = 300;
const COUNTRY_WEIGHTS = { US: 46, GB: 13, CA: 12, FR: 9, DE: 5, AU: 4, IN: 4, MX: 4, BR: 3 };
const FIRST_LANGUAGES: Record<string, string> = { FR: 'fr', DE: 'de', IN: 'hi', MX: 'es', BR: 'pt' };
const GENDER_WEIGHTS = { female: 49, male: 43, nonbinary: 5, undisclosed: 3 };

const currentYear = new Date().getFullYear();

/** Her gender is missing, so that some projects ask her to complete her profile. */
export const MAYA_OKAFOR: SeedUser = {
  email: TEST_LOGINS.participant,
  profile: {
    displayName: 'Maya Okafor',
    roles: ['participant'],
    birthYear: currentYear - 33,
    country: 'US',
    languages: ['en', 'es'],
  },
  hasPayoutAccount: true,
};

export function generateParticipants(random: Random): SeedUser[] {
  return Array.from({ length: PARTICIPANT_COUNT }, (_item, index) => {
    const country = random.pickWeightedKey(COUNTRY_WEIGHTS);
    const secondLanguages = random.getBoolean(0.7) ? ['en'] : [random.pickItem(['es', 'fr', 'de'])];
    // Squaring skews the ages toward the young, as on real panels.
    const age = 20 + Math.floor(random.getFraction() ** 2 * 55);
    return {
      email: `participant${index + 1}@example.com`,
      profile: {
        displayName: `Participant ${index + 1}`,
        roles: ['participant'],
        birthYear: currentYear - age,
        country,
        gender: random.pickWeightedKey(GENDER_WEIGHTS),
        languages: [...new Set([FIRST_LANGUAGES[country] ?? 'en', ...secondLanguages])],
      },
      hasPayoutAccount: random.getBoolean(0.25),
    };
  });
}
