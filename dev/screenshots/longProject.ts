import type { ProjectDraftInput } from '@/services/api/generated/types.gen';

/** The longest title and the highest amounts that a project can have. */
export const LONG_PROJECT: Partial<ProjectDraftInput> = {
  title:
    'How shift workers in hospitals, warehouses and public transport plan their sleep, meals and family time across a season.',
  rewardCents: 50_000,
  slots: 1000,
  conditions: [
    { field: 'age', operator: 'gte', value: ['25'] },
    { field: 'country', operator: 'in', value: ['US', 'GB', 'CA', 'AU', 'NZ'] },
    { field: 'gender', operator: 'in', value: ['female', 'nonbinary'] },
    { field: 'language', operator: 'in', value: ['en'] },
  ],
};
