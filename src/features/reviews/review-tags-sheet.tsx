import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { SheetBody } from '@/components/overlay/sheet-body';
import { TagsField } from '@/components/tags-field';
import { Button } from '@/components/ui/button';
import { listTagSuggestions } from '@/domain/tags';
import { useNotebook } from '@/stores/notebook-context';

import type { ReviewDraft } from './review-draft';

/** Edits the tags of `draft`. Each change is autosaved, so dismissing the sheet keeps it. */
export function ReviewTagsSheet({ draft, onDone }: { draft: ReviewDraft; onDone: () => void }) {
  const tags = useStore(draft.store, (state) => state.tags);
  const reviews = useNotebook((state) => state.reviews);
  const suggestions = useMemo(() => listTagSuggestions(reviews), [reviews]);
  const [isInvalid, setIsInvalid] = useState(false);
  return (
    <SheetBody title="Tag this review" message="Search finds a review by its tags.">
      <TagsField
        autoFocus
        tags={tags}
        suggestions={suggestions}
        onChange={(editedTags) => draft.setDetails({ tags: editedTags })}
        onInvalidChange={setIsInvalid}
      />
      <Button label="Done" disabled={isInvalid} onPress={onDone} />
    </SheetBody>
  );
}
