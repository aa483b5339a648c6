import { z } from 'zod';

import {
  zAge,
  zLongTextAnswer,
  zProjectDraftInput,
  zShortTextAnswer,
  zTaskDraftInput,
} from '@/services/api/generated/zod.gen';

export type Bounds = Record<'min' | 'max', number>;

/** Returns the bounds of a number's value, a string's length or an array's item count. */
function getBounds(schema: z.ZodType): Bounds {
  const { minimum, maximum, minLength, maxLength, minItems, maxItems } = z.toJSONSchema(schema);
  return {
    min: minimum ?? minLength ?? minItems ?? 0,
    max: maximum ?? maxLength ?? maxItems ?? Infinity,
  };
}

const projectShape = zProjectDraftInput.shape;
const optionListSchema = zTaskDraftInput.shape.options.unwrap().unwrap();

/** The server's limits, read from the generated schemas. */
export const editorLimits = {
  title: getBounds(projectShape.title),
  description: getBounds(projectShape.description),
  consentText: getBounds(projectShape.consentText.unwrap().unwrap().unwrap()),
  rewardCents: getBounds(projectShape.rewardCents),
  slots: getBounds(projectShape.slots),
  estMinutes: getBounds(projectShape.estMinutes),
  conditionCount: getBounds(projectShape.conditions),
  age: getBounds(zAge),
  taskCount: getBounds(projectShape.tasks),
  prompt: getBounds(zTaskDraftInput.shape.prompt),
  // The schema has no minimum, because only choice tasks have options.
  optionCount: { ...getBounds(optionListSchema), min: 2 },
  option: getBounds(optionListSchema.element),
  shortText: getBounds(zShortTextAnswer),
  longText: getBounds(zLongTextAnswer),
};
