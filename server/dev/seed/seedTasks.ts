import type { TaskDraft } from '../../src/api/schemas/task.ts';
import type { AnswerValue } from '../../src/domain/model.ts';
import type { Random } from './Random.ts';

/** A task, with a generator of plausible answers to it. */
export interface SeedTask {
  draft: TaskDraft;
  createAnswer(random: Random): AnswerValue | null;
}

const OPTIONAL_ANSWER_RATE = 0.5;
const DEFAULTS = { options: [], required: true, min: null, max: null };

/** `weights` maps each option to its relative frequency. */
export function createSingleChoice(prompt: string, weights: Record<string, number>): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'singleChoice', prompt, options: Object.keys(weights) },
    createAnswer: (random) => random.pickWeightedKey(weights),
  };
}

/** `percentages` maps each option to the share of participants who select it. */
export function createMultiChoice(prompt: string, percentages: Record<string, number>): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'multiChoice', prompt, options: Object.keys(percentages) },
    createAnswer(random) {
      const selected = Object.entries(percentages).filter(([, percentage]) =>
        random.getBoolean(percentage / 100),
      );
      return selected.length > 0 ? selected.map(([option]) => option) : [random.pickWeightedKey(percentages)];
    },
  };
}

export function createRating(prompt: string, mean: number): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'rating', prompt },
    createAnswer: (random) =>
      Math.min(5, Math.max(1, Math.round(random.getCenteredNumber(mean - 3, mean + 3)))),
  };
}

interface NumberOptions {
  max: number;
  typical: [min: number, max: number];
  step?: number;
}

export function createNumber(prompt: string, { max, typical, step = 1 }: NumberOptions): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'number', prompt, min: 0, max },
    createAnswer: (random) => Math.round(random.getCenteredNumber(...typical) / step) * step,
  };
}

export function createShortText(prompt: string, answers: string[]): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'shortText', prompt },
    createAnswer: (random) => random.pickItem(answers),
  };
}

export function createLongText(prompt: string, answers: string[]): SeedTask {
  return {
    draft: { ...DEFAULTS, type: 'longText', prompt },
    createAnswer: (random) => random.pickItem(answers),
  };
}

export function makeOptional(task: SeedTask): SeedTask {
  return {
    draft: { ...task.draft, required: false },
    createAnswer: (random) => (random.getBoolean(OPTIONAL_ANSWER_RATE) ? task.createAnswer(random) : null),
  };
}
