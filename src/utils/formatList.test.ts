import { formatList } from './formatList';

test.each([
  [['Canada'], 'Canada'],
  [['Canada', 'France'], 'Canada or France'],
  [['Canada', 'France', 'Spain'], 'Canada, France or Spain'],
])('joins %j as %s', (items, expected) => {
  expect(formatList(items, 'or')).toBe(expected);
});
