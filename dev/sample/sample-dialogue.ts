import type { DialogueKind } from '@/domain/dialogue-line';

import type { SampleFilmId } from './sample-films';
import type { SampleProjectId } from './sample-projects';

interface SampleDialogueLine {
  kind: DialogueKind;
  text: string;
  speaker: string;
  filmId?: SampleFilmId;
  parentId?: string;
  projectId?: SampleProjectId;
  tags: string[];
  addedDaysAgo: number;
}

/** By id, oldest first, so that each parent precedes its rewrites. */
export const SAMPLE_DIALOGUE_LINES: Record<string, SampleDialogueLine> = {
  'shut-up-and-deal': {
    kind: 'excerpt',
    text: 'Shut up and deal.',
    speaker: 'Fran Kubelik',
    filmId: 'the-apartment',
    tags: ['last line', 'subtext'],
    addedDaysAgo: 230,
  },
  'pictures-got-small': {
    kind: 'excerpt',
    text: 'I am big. It’s the pictures that got small.',
    speaker: 'Norma Desmond',
    filmId: 'sunset-boulevard',
    tags: ['pride'],
    addedDaysAgo: 190,
  },
  'bigger-boat': {
    kind: 'excerpt',
    text: 'You’re gonna need a bigger boat.',
    speaker: 'Brody',
    filmId: 'jaws',
    tags: ['understatement'],
    addedDaysAgo: 140,
  },
  'forget-it-jake': {
    kind: 'excerpt',
    text: 'Forget it, Jake. It’s Chinatown.',
    speaker: 'Walsh',
    filmId: 'chinatown',
    tags: ['last line'],
    addedDaysAgo: 110,
  },
  'frost-warning': {
    kind: 'original',
    text: 'Dad talked to these trees for thirty years. No wonder he had nothing left to say at dinner.',
    speaker: 'Lena',
    projectId: 'neon-orchard',
    tags: ['family'],
    addedDaysAgo: 70,
  },
  'the-trick': {
    kind: 'excerpt',
    text: 'The trick, William Potter, is not minding that it hurts.',
    speaker: 'Lawrence',
    filmId: 'lawrence-of-arabia',
    tags: ['character'],
    addedDaysAgo: 58,
  },
  'not-minding-the-cold': {
    kind: 'rewrite',
    text: 'You don’t get used to the cold. You just stop telling people.',
    speaker: 'Cass',
    parentId: 'the-trick',
    projectId: 'neon-orchard',
    tags: ['character', 'family'],
    addedDaysAgo: 45,
  },
  'boat-got-small': {
    kind: 'rewrite',
    text: 'The boat’s the same size it always was. It’s the river that got ideas.',
    speaker: 'Ines',
    parentId: 'pictures-got-small',
    projectId: 'the-last-ferry',
    tags: ['pride'],
    addedDaysAgo: 30,
  },
  'tears-in-rain': {
    kind: 'excerpt',
    text: 'All those moments will be lost in time, like tears in rain.',
    speaker: 'Roy Batty',
    filmId: 'blade-runner',
    tags: ['farewell', 'memory'],
    addedDaysAgo: 14,
  },
  'nobody-counted': {
    kind: 'rewrite',
    text: 'Forty thousand crossings, and the water hasn’t kept one of them.',
    speaker: 'Ines',
    parentId: 'tears-in-rain',
    projectId: 'the-last-ferry',
    tags: ['farewell', 'memory'],
    addedDaysAgo: 9,
  },
  'always-have-paris': {
    kind: 'excerpt',
    text: 'We’ll always have Paris.',
    speaker: 'Rick',
    filmId: 'casablanca',
    tags: ['farewell'],
    addedDaysAgo: 6,
  },
  'twenty-minutes': {
    kind: 'rewrite',
    text: 'We had twenty minutes, twice a day. Some marriages get less.',
    speaker: 'Walter',
    parentId: 'always-have-paris',
    projectId: 'the-last-ferry',
    tags: ['farewell', 'subtext'],
    addedDaysAgo: 3,
  },
  'leave-them-on': {
    kind: 'original',
    text: 'Leave the lights on. If we lose the crop, I want to see it go.',
    speaker: 'Cass',
    projectId: 'neon-orchard',
    tags: ['last line'],
    addedDaysAgo: 2,
  },
  'single-or-return': {
    kind: 'original',
    text: 'Single or return? I have to ask. It’s the last time I get to.',
    speaker: 'Ines',
    projectId: 'the-last-ferry',
    tags: ['opening', 'subtext'],
    addedDaysAgo: 1,
  },
};
