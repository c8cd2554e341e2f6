/** Returns the mean of `progressValues` as a whole percentage, or null when there are none. */
export function calculateCompletion(progressValues: number[]): number | null {
  if (progressValues.length === 0) return null;
  const progressSum = progressValues.reduce((sum, progress) => sum + progress, 0);
  return Math.round(progressSum / progressValues.length);
}
