import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DialogueKind } from '@/domain/dialogue-line';
import type { FilmStatus } from '@/domain/film';
import type { FilmFilter } from '@/domain/film-list';
import type { MaterialFilter } from '@/domain/material';
import type { ReviewStatus } from '@/domain/review';
import type { TaskFilter, TaskStatus } from '@/domain/task';

export type WritingSegment = 'reviews' | 'dialogue';

export interface WritingFilter {
  segment: WritingSegment;
  reviewStatus: ReviewStatus | null;
  dialogueKind: DialogueKind | null;
  query: string;
  isSearchOpen: boolean;
}

/** A tab's parameters are the filter that its list opens with; see `useListFilter`. */
export type TabParams = {
  Home: undefined;
  Collection: Partial<FilmFilter> | undefined;
  Materials: Pick<MaterialFilter, 'categoryId'> | undefined;
  Writing: Partial<WritingFilter> | undefined;
  Projects: undefined;
};

/** An editor creates a record when its record id is absent; the other ids pre-link that record. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FilmDetail: { filmId: string };
  FilmEditor: { filmId?: string; status?: FilmStatus; title?: string } | undefined;
  /** `query` is the search text of the list that opens the viewer. */
  MaterialViewer: { materialId: string; filter: MaterialFilter; query?: string };
  /** `imageUri` is a temporary file from `useImagePicker`. */
  MaterialEditor:
    { materialId: string } | { imageUri: string; filmId?: string; categoryId?: string };
  Categories: undefined;
  ReviewWriter: { reviewId?: string; filmId?: string } | undefined;
  DialogueEditor:
    | {
        lineId?: string;
        kind?: DialogueKind;
        filmId?: string;
        parentId?: string;
        projectId?: string;
      }
    | undefined;
  ProjectDialogue: { projectId: string };
  ProjectEditor: { projectId?: string } | undefined;
  ProjectBoard: { projectId: string };
  TaskEditor: { projectId: string; taskId?: string; status?: TaskStatus };
  TaskList: { filter: TaskFilter };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

// React Navigation types `useNavigation` by merging into this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
