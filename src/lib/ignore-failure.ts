/** Awaits an `operation` whose failure changes no outcome, such as clean-up or haptic feedback. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
