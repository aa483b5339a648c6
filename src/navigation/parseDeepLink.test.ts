import { parseDeepLink } from './parseDeepLink';

test.each([
  ['tuppence://projects/a1', { screen: 'ProjectDetail', params: { projectId: 'a1' } }],
  ['tuppence://applications/a1', { screen: 'ApplicationDetail', params: { applicationId: 'a1' } }],
  ['tuppence://my-projects/a1', { screen: 'OwnedProject', params: { projectId: 'a1' } }],
  ['tuppence://review', { screen: 'Review' }],
  ['tuppence://earnings', { screen: 'Earnings' }],
  ['tuppence:///projects/a1/?from=mail#top', { screen: 'ProjectDetail', params: { projectId: 'a1' } }],
  ['https://tuppence.example/earnings', { screen: 'Earnings' }],
])('parses %s', (url, expectedDestination) => {
  expect(parseDeepLink(url)).toEqual(expectedDestination);
});

test.each(['tuppence://', 'tuppence://settings', 'mailto:review'])('ignores %s', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
