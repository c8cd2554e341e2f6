const DEVELOPMENT_FILE_PATTERN = /^\/(?:dev|e2e|test)\//;

/** Returns the `sources` under dev/, e2e/ or test/. Each is a path from the project root. */
export function findDevelopmentFiles(sources: string[]): string[] {
  // A change to Metro's path format would otherwise match nothing and pass the check.
  if (!sources.includes('/index.ts')) {
    throw new Error(`sources has ${sources.length} paths, and none is the entry point /index.ts`);
  }
  return sources.filter((source) => DEVELOPMENT_FILE_PATTERN.test(source));
}
