import type { Destination } from './routes';

const URL_PREFIX = /^(tuppence:\/\/|https?:\/\/[^/]+)\/*/i;

/** Returns the screen that `url` names, or null for any other URL. */
export function parseDeepLink(url: string): Destination | null {
  const path = url.replace(URL_PREFIX, '').replace(/[?#].*$/, '');
  const [section, id, step] = path.toLowerCase().split('/');

  switch (section) {
    case 'projects':
      return id ? { screen: 'ProjectDetail', params: { projectId: id } } : { screen: 'Explore' };
    case 'applications':
      return id ? { screen: 'ApplicationDetail', params: { applicationId: id } } : { screen: 'MyWork' };
    case 'my-projects':
      if (id && step === 'payment') return { screen: 'ProjectEditor', params: { projectId: id, step } };
      return id ? { screen: 'OwnedProject', params: { projectId: id } } : { screen: 'Projects' };
    case 'review':
      return { screen: 'Review' };
    case 'earnings':
      return { screen: 'Earnings' };
    default:
      return null;
  }
}
