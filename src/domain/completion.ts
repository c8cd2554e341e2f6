import { sumValues } from './collections';

/** Returns the mean of `progressValues` as a whole percentage, or null when there are none. */
export function calculateCompletion(progressValues: number[]): number | null {
  if (progressValues.length === 0) return null;
  return Math.round(sumValues(progressValues) / progressValues.length);
}
