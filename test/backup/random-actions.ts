import fc from 'fast-check';

import { DIALOGUE_KINDS } from '@/domain/dialogue-line';
import { FILM_STATUSES } from '@/domain/film';
import { REVIEW_STATUSES } from '@/domain/review';
import { applyTaskEdit, TASK_STATUSES, TASK_TYPES } from '@/domain/task';
import { includesName, toNameKey } from '@/domain/text';
import type { NotebookState } from '@/stores/notebook-state';
import type { NotebookActions } from '@/stores/open-notebook';
import type { TestDevice } from '@test/support/test-device';

interface StepContext {
  actions: NotebookActions;
  device: TestDevice;
  state: NotebookState;
}

/** One store action with random arguments. `input` is there for the failure report. */
export interface ActionStep {
  name: string;
  input: unknown;
  run: (context: StepContext) => Promise<unknown> | undefined;
}

function defineStep<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  run: (context: StepContext, input: Input) => Promise<unknown> | undefined,
): fc.Arbitrary<ActionStep> {
  return inputs.map((input) => ({ name, input, run: (context) => run(context, input) }));
}

/** Maps a random `position` to the id of an existing record, or null when there is none. */
function selectId(records: readonly { id: string }[], position: number | null): string | null {
  return position === null ? null : (records[position % records.length]?.id ?? null);
}

function createImageDraft(device: TestDevice, bytes: Uint8Array) {
  return { kind: 'temporary', uri: device.createPickedImage(bytes).uri } as const;
}

const characters = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'ab é森🎬"\\\n\r\t\0\uFEFF'),
);
// The fixed first character keeps the text non-blank.
const texts = fc.string({ unit: characters, maxLength: 20 }).map((text) => `x${text}`);
const optionalTexts = fc.option(texts, { freq: 2 });
const nameLists = fc.uniqueArray(texts, {
  maxLength: 3,
  selector: (name) => toNameKey(name.replaceAll('\0', '')),
});
const dates = fc.option(fc.constantFrom('1999-12-31', '2024-02-29', '2026-03-01'));
const imageBytes = fc.uint8Array({ minLength: 1, maxLength: 64 });
const positions = fc.nat(20);
const links = fc.option(positions);
/** Null creates a record; a position edits one. */
const targets = fc.option(positions, { freq: 2 });

const filmInputs = fc.record({
  target: targets,
  poster: fc.option(imageBytes),
  title: texts,
  year: fc.option(fc.integer({ min: 1888, max: 2030 })),
  director: optionalTexts,
  genre: optionalTexts,
  plot: optionalTexts,
  externalId: optionalTexts,
  status: fc.constantFrom(...FILM_STATUSES),
  rating: fc.option(fc.nat(20).map((halfPoints) => halfPoints / 2)),
  watchedOn: dates,
  note: optionalTexts,
});

const materialInputs = fc.record({
  target: targets,
  image: imageBytes,
  category: links,
  film: links,
  title: texts,
  timecode: fc.option(fc.constantFrom('2:03', '1:02:03')),
  shotType: optionalTexts,
  note: optionalTexts,
});

const reviewInputs = fc.record({
  target: targets,
  film: links,
  title: texts,
  body: texts,
  status: fc.constantFrom(...REVIEW_STATUSES),
  tags: nameLists,
});

const lineInputs = fc.record({
  film: links,
  parent: links,
  project: links,
  kind: fc.constantFrom(...DIALOGUE_KINDS),
  text: texts,
  speaker: optionalTexts,
  tags: nameLists,
});

const projectInputs = fc.record({
  target: targets,
  name: texts,
  description: optionalTexts,
  collaborators: nameLists,
});

const taskInputs = fc.record({
  project: positions,
  assigneeIndex: fc.nat(2),
  title: texts,
  type: fc.constantFrom(...TASK_TYPES),
  dueDate: dates,
  progress: fc.constantFrom(0, 1, 57, 99, 100),
  notes: optionalTexts,
});

const saveSteps = fc.oneof(
  defineStep('saveFilm', filmInputs, ({ actions, device, state }, input) => {
    const poster = input.poster && createImageDraft(device, input.poster);
    return actions.saveFilm(selectId(state.films, input.target), input, poster);
  }),
  defineStep('saveCategory', fc.tuple(targets, texts), ({ actions, state }, [target, name]) => {
    const names = state.categories.map((category) => category.name);
    if (includesName(names, name.replaceAll('\0', ''))) return undefined;
    return actions.saveCategory(selectId(state.categories, target), name);
  }),
  defineStep('saveMaterial', materialInputs, ({ actions, device, state }, input) => {
    const categoryId = selectId(state.categories, input.category);
    const fields = { ...input, categoryId, filmId: selectId(state.films, input.film) };
    const image = createImageDraft(device, input.image);
    return actions.saveMaterial(selectId(state.materials, input.target), fields, image);
  }),
  defineStep('saveReview', reviewInputs, ({ actions, state }, input) => {
    const fields = { ...input, filmId: selectId(state.films, input.film) };
    return actions.saveReview(selectId(state.reviews, input.target), fields);
  }),
  defineStep('saveDialogueLine', lineInputs, ({ actions, state }, input) =>
    actions.saveDialogueLine(null, {
      ...input,
      filmId: selectId(state.films, input.film),
      parentId: selectId(state.dialogueLines, input.parent),
      projectId: selectId(state.projects, input.project),
    }),
  ),
  defineStep('saveProject', projectInputs, ({ actions, state }, input) =>
    actions.saveProject(selectId(state.projects, input.target), input),
  ),
  defineStep('saveTask', taskInputs, ({ actions, state }, input) => {
    const project = state.projects[input.project % state.projects.length];
    if (!project) return undefined;
    return actions.saveTask(null, project.id, {
      ...input,
      ...applyTaskEdit({ status: 'todo', progress: 0 }, input),
      assignee: project.collaborators[input.assigneeIndex] ?? null,
    });
  }),
);

const RECORD_ACTIONS = [
  ['films', 'deleteFilm'],
  ['categories', 'deleteCategory'],
  ['materials', 'deleteMaterial'],
  ['reviews', 'deleteReview'],
  ['dialogueLines', 'deleteDialogueLine'],
  ['projects', 'deleteProject'],
  ['tasks', 'deleteTask'],
] as const;

const filmStatusInputs = fc.tuple(positions, fc.constantFrom(...FILM_STATUSES));
const taskStatusInputs = fc.tuple(positions, fc.constantFrom(...TASK_STATUSES));

const otherSteps = fc.oneof(
  ...RECORD_ACTIONS.map(([kind, actionName]) =>
    defineStep(actionName, positions, ({ actions, state }, position) => {
      const id = selectId(state[kind], position);
      return id === null ? undefined : actions[actionName](id);
    }),
  ),
  defineStep('updateFilmViewing', filmStatusInputs, ({ actions, state }, [position, status]) => {
    const id = selectId(state.films, position);
    return id === null ? undefined : actions.updateFilmViewing(id, { status });
  }),
  defineStep('moveTask', taskStatusInputs, ({ actions, state }, [position, status]) => {
    const id = selectId(state.tasks, position);
    return id === null ? undefined : actions.moveTask(id, status);
  }),
  defineStep('setLookupEnabled', fc.boolean(), ({ actions }, isEnabled) =>
    actions.setLookupEnabled(isEnabled),
  ),
);

export const actionSequences = fc.array(
  fc.oneof({ arbitrary: saveSteps, weight: 3 }, { arbitrary: otherSteps, weight: 1 }),
  { maxLength: 80, size: 'max' },
);
