import type { ProjectFields } from '@/domain/project';
import type { TaskType } from '@/domain/task';

/** A negative `dueInDays` is in the past. The status follows from `progress`. */
export type SampleTask = [
  title: string,
  type: TaskType,
  assignee: string | null,
  dueInDays: number | null,
  progress: number,
  notes?: string,
];

interface SampleProject extends ProjectFields {
  addedDaysAgo: number;
  tasks: SampleTask[];
}

export type SampleProjectId = 'the-last-ferry' | 'neon-orchard' | 'showreel';

export const SAMPLE_PROJECTS: Record<SampleProjectId, SampleProject> = {
  'the-last-ferry': {
    name: 'The Last Ferry',
    description:
      'A twelve-minute short. On the final crossing before the bridge opens, a ticket collector recognises her only passenger.',
    collaborators: ['Priya', 'Tomás', 'Mei', 'Jonah'],
    addedDaysAgo: 48,
    tasks: [
      [
        'Get the harbour filming permit',
        'shootPrep',
        'Jonah',
        -3,
        60,
        'They need proof of insurance.',
      ],
      [
        'Rewrite the wheelhouse scene',
        'script',
        'Priya',
        2,
        70,
        'Ines should ask nothing directly.',
      ],
      ['Storyboard the crossing', 'shootPrep', 'Mei', 5, 45],
      [
        'Test lenses in fog',
        'shootPrep',
        'Tomás',
        8,
        25,
        'Try the 40 mm with and without diffusion.',
      ],
      ['Confirm the sound recordist', 'other', 'Jonah', -1, 0],
      ['Table read with both actors', 'script', 'Priya', 6, 0, 'Time it. Aim for eleven minutes.'],
      ['Find a ticket machine', 'shootPrep', null, 14, 0],
      ['Agree the ending', 'script', 'Priya', -12, 100, 'He stays on the boat.'],
      ['Scout the pier at dawn', 'shootPrep', 'Tomás', -9, 100],
      ['Cast Ines and Walter', 'other', 'Mei', -16, 100],
      ['Draft the budget', 'other', 'Jonah', -24, 100],
      ['Finish the first draft', 'script', 'Priya', -33, 100],
    ],
  },
  'neon-orchard': {
    name: 'Neon Orchard',
    description: 'A night-time short about two sisters keeping the frost off their father’s trees.',
    collaborators: ['Mei', 'Sam', 'Noor'],
    addedDaysAgo: 102,
    tasks: [
      ['Outline the second half', 'script', 'Noor', 9, 50],
      ['Build the colour script', 'shootPrep', 'Mei', 18, 30, 'Magenta at midnight, grey by dawn.'],
      ['Price battery tube lights', 'shootPrep', 'Sam', 21, 0],
      ['Ask the farm about night access', 'shootPrep', 'Sam', 27, 0],
      ['Decide whether we see the father', 'script', 'Noor', null, 0],
      ['Apply to the short film fund', 'other', null, 40, 0],
      ['Write the one-page treatment', 'script', 'Noor', -60, 100],
    ],
  },
  showreel: {
    name: 'Showreel',
    description: 'Ninety seconds of the best work so far, for festival and funding applications.',
    collaborators: ['Tomás', 'Sam'],
    addedDaysAgo: 210,
    tasks: [
      ['Export and send', 'other', null, -150, 100],
      ['Match the grade across clips', 'other', 'Tomás', -161, 100],
      ['Clear the music', 'other', 'Sam', -175, 100],
      ['Choose twelve shots', 'other', 'Tomás', -190, 100],
    ],
  },
};
