import { countCodePoints } from './countCodePoints';

test('counts an emoji as one character', () => {
  expect(countCodePoints('👍'.repeat(200))).toBe(200);
});
