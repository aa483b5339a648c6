import { getRefusal } from '@/services/api/apiErrors';
import { getApplication } from '@/services/api/generated/sdk.gen';
import type { Application } from '@/services/api/generated/types.gen';

import { deleteAnswerDraft, receiveApplication } from './answerDrafts';

/** Fetches an application and brings its draft on the phone up to date. */
export async function downloadApplication(applicationId: string, signal?: AbortSignal): Promise<Application> {
  try {
    const { data } = await getApplication({ path: { id: applicationId }, signal });
    await receiveApplication(data);
    return data;
  } catch (error) {
    if (getRefusal(error)?.code === 'NOT_FOUND') deleteAnswerDraft(applicationId);
    throw error;
  }
}
