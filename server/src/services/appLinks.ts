import type { LinkContext } from './context.ts';

export type AppPath = 'earnings' | 'review' | `${'projects' | 'my-projects' | 'applications'}/${string}`;

/** A web link to the page that opens `path` in the app. */
export function buildAppLink({ publicUrl }: LinkContext, path: AppPath): string {
  return `${publicUrl}/open/${path}`;
}
