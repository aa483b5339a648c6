import type { Clock } from '../../src/core/clock.ts';
import { DAY_MS } from '../../src/domain/duration.ts';

type Step = () => Promise<unknown>;

/** Runs steps in the order of their times, with its clock set to each step's time. */
export class Timeline implements Clock {
  readonly endTimeMs = Date.now();
  private currentTimeMs = this.endTimeMs;
  private readonly steps: { timeMs: number; runStep: Step }[] = [];

  getNow(): Date {
    return new Date(this.currentTimeMs);
  }

  /** A running step can add later steps. */
  addStep(daysAgo: number, runStep: Step): void {
    this.steps.push({ timeMs: this.endTimeMs - daysAgo * DAY_MS, runStep });
    this.steps.sort((first, second) => first.timeMs - second.timeMs);
  }

  async runSteps(): Promise<void> {
    for (let step = this.steps.shift(); step; step = this.steps.shift()) {
      this.currentTimeMs = step.timeMs;
      await step.runStep();
    }
  }
}
