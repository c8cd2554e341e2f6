import { CLOSED_SEARCH } from '@/components/search-toggle';
import type { WritingFilter } from '@/navigation/routes';

/** The changes that show every record of the current segment. */
export const CLEARED_WRITING_FILTER: Omit<WritingFilter, 'segment'> = {
  ...CLOSED_SEARCH,
  reviewStatus: null,
  dialogueKind: null,
};
