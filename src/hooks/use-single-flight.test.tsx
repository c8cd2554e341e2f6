import { renderHook } from '@testing-library/react-native';

import { useSingleFlight } from './use-single-flight';

test('ignores a call while an operation is pending', async () => {
  const runSingleFlight = renderHook(useSingleFlight).result.current;

  const results = await Promise.all([
    runSingleFlight(async () => 'first'),
    runSingleFlight(async () => 'second'),
  ]);

  expect(results).toEqual(['first', undefined]);
});

test('runs the next operation after a failure', async () => {
  const runSingleFlight = renderHook(useSingleFlight).result.current;
  await expect(runSingleFlight(() => Promise.reject(new Error('disk full')))).rejects.toThrow();

  expect(await runSingleFlight(async () => 'retried')).toBe('retried');
});
