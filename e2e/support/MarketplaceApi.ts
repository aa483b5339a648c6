import { randomInt } from 'node:crypto';

import type { AxiosError } from 'axios';

import { type Client, createClient } from '@/services/api/generated/client';
import * as sdk from '@/services/api/generated/sdk.gen';
import type {
  AnswerValue,
  Application,
  OwnedProject,
  ProfileUpdateInput,
  ProjectDraftInput,
} from '@/services/api/generated/types.gen';

import type { Mailbox } from './Mailbox';
import type { PaymentControls } from './PaymentControls';
import { createEmailAddress, createProjectDraft, createValidAnswer } from './sampleData';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Pass it to any generated operation: `getEarnings({ client: user.client })`. */
  client: Client;
}

interface Resource {
  id: string;
}

/** Prepares a test's data through the real API. */
export class MarketplaceApi {
  constructor(
    private readonly apiUrl: string,
    private readonly mailbox: Mailbox,
    private readonly payments: PaymentControls,
  ) {}

  /** Without `email`, this makes a new account that has no roles. */
  async signIn(email = createEmailAddress()): Promise<TestUser> {
    // Each user gets an IP address of their own, so that a long run stays under the per-address limits.
    const headers = { 'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
    const client = createClient({ baseURL: this.apiUrl, headers, throwOnError: true });
    client.instance.interceptors.response.use(undefined, addRefusalToMessage);

    await sdk.requestSignInCode({ client, body: { email } });
    const code = await this.mailbox.waitForSignInCode(email);
    const { token, user } = (await sdk.signIn({ client, body: { email, code } })).data;
    client.setConfig({ auth: token });
    return { id: user.id, email, token, client };
  }

  /** By default a woman of 33 in the United States who speaks English and Spanish. */
  createParticipant(profile: ProfileUpdateInput = {}): Promise<TestUser> {
    return this.createUser({
      displayName: 'Maya Okafor',
      roles: ['participant'],
      birthYear: new Date().getFullYear() - 33,
      country: 'US',
      gender: 'female',
      languages: ['en', 'es'],
      ...profile,
    });
  }

  createProvider(profile: ProfileUpdateInput = {}): Promise<TestUser> {
    return this.createUser({ displayName: 'Northfield Sleep Lab', roles: ['provider'], ...profile });
  }

  async createDraft({ client }: TestUser, overrides?: Partial<ProjectDraftInput>): Promise<OwnedProject> {
    return (await sdk.createProject({ client, body: createProjectDraft(overrides) })).data;
  }

  /** Creates a project, pays for it and returns it published. */
  async publishProject(provider: TestUser, overrides?: Partial<ProjectDraftInput>): Promise<OwnedProject> {
    const { id } = await this.createDraft(provider, overrides);
    const request = { client: provider.client, path: { id } };
    const { paymentUrl } = (await sdk.publishProject({ ...request, body: {} })).data;
    if (paymentUrl) await this.payments.completeCheckout(paymentUrl);
    return (await sdk.getOwnedProject(request)).data;
  }

  async applyToProject({ client }: TestUser, { id }: Resource): Promise<Application> {
    return (await sdk.applyToProject({ client, path: { id }, body: { consentAccepted: true } })).data;
  }

  /** Applies and submits. `values` follows the order of the tasks; the default answers them all. */
  async completeProject(
    participant: TestUser,
    project: Resource,
    values?: (AnswerValue | null)[],
  ): Promise<Application> {
    const { id, tasks } = await this.applyToProject(participant, project);
    const answers = tasks.map((task, index) => ({
      taskId: task.id,
      value: values ? (values[index] ?? null) : createValidAnswer(task),
    }));
    return (await sdk.submitApplication({ client: participant.client, path: { id }, body: { answers } }))
      .data;
  }

  async approveApplication({ client }: TestUser, { id }: Resource): Promise<void> {
    await sdk.approveApplication({ client, path: { id } });
  }

  async rejectApplication({ client }: TestUser, { id }: Resource, reason: string): Promise<void> {
    await sdk.rejectApplication({ client, path: { id }, body: { reason } });
  }

  async activatePayouts({ client }: TestUser): Promise<void> {
    await this.payments.completeOnboarding((await sdk.startPayoutOnboarding({ client })).data.url);
  }

  private async createUser(profile: ProfileUpdateInput): Promise<TestUser> {
    const user = await this.signIn();
    await sdk.updateProfile({ client: user.client, body: profile });
    return user;
  }
}

/** Axios's own message names only the status code. */
function addRefusalToMessage(error: AxiosError): never {
  error.message += `: url=${String(error.config?.url)}, body=${JSON.stringify(error.response?.data)}`;
  throw error;
}
