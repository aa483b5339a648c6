import type { ApplicationState } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme/tones';

/** Mint once the reward is earned, and muted once it no longer can be. */
export function getRewardTone(state: ApplicationState): Tone {
  if (state === 'approved') return 'success';
  return state === 'inProgress' || state === 'submitted' ? 'default' : 'muted';
}
