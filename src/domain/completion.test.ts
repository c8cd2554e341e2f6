import { calculateCompletion } from './completion';

it.each([
  [[50, 100], 75],
  [[57, 58], 58],
  [[0, 0, 100], 33],
  [[0], 0],
])('averages %j to %i', (progressValues, expectedCompletion) => {
  expect(calculateCompletion(progressValues)).toBe(expectedCompletion);
});

it('returns null without tasks', () => {
  expect(calculateCompletion([])).toBeNull();
});
