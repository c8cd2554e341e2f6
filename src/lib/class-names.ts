import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from '@/constants/tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});

/** Joins conditional class names; of two conflicting utilities, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
