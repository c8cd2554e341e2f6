import { SearchToggle } from '@/components/search-toggle';
import { AddButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { WritingFilter, WritingSegment } from '@/navigation/routes';

import { CLEARED_WRITING_FILTER } from './writing-filter';

const SEGMENTS: readonly WritingSegment[] = ['reviews', 'dialogue'];
const SEGMENT_LABELS = { reviews: 'Reviews', dialogue: 'Dialogue' };

export interface WritingPaneProps {
  filter: WritingFilter;
  updateFilter: (changes: Partial<WritingFilter>) => void;
}

interface WritingHeaderProps extends WritingPaneProps {
  overline: string;
  searchLabel: string;
  addLabel: string;
  onAdd: () => void;
}

/** The header of both Writing panes. Its search field takes the segmented control's row. */
export function WritingHeader({
  filter,
  updateFilter,
  overline,
  searchLabel,
  addLabel,
  onAdd,
}: WritingHeaderProps) {
  const { isSearchOpen } = filter;

  function addRecord() {
    // Any part of the filter could hide the new review or line.
    updateFilter(CLEARED_WRITING_FILTER);
    onAdd();
  }

  return (
    <ScreenHeader
      overline={overline}
      title="Writing"
      actions={
        <>
          <SearchToggle isSearchOpen={isSearchOpen} onChange={updateFilter} />
          <AddButton label={addLabel} onPress={addRecord} />
        </>
      }
    >
      {isSearchOpen ? (
        <SearchField
          autoFocus
          label={searchLabel}
          query={filter.query}
          onChange={(query) => updateFilter({ query })}
        />
      ) : (
        <SegmentedControl
          label="Writing"
          appearance="header"
          values={SEGMENTS}
          valueLabels={SEGMENT_LABELS}
          value={filter.segment}
          onChange={(segment) => updateFilter({ segment })}
        />
      )}
    </ScreenHeader>
  );
}
