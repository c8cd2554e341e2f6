import type { Category } from '@/domain/category';
import { toLocalDate } from '@/domain/dates';
import { DIALOGUE_KINDS, type DialogueLine } from '@/domain/dialogue-line';
import { type Film, FILM_STATUSES } from '@/domain/film';
import type { Material } from '@/domain/material';
import type { NotebookRecords } from '@/domain/notebook';
import type { Project } from '@/domain/project';
import { type Review, REVIEW_STATUSES } from '@/domain/review';
import { applyTaskEdit, type Task, TASK_TYPES } from '@/domain/task';

import {
  CATEGORY_NAMES,
  GENRES,
  PERSON_NAMES,
  SHOT_TYPES,
  TAGS,
  TextGenerator,
} from './generated-text';
import { SeededRandom } from './seeded-random';

/** The record counts at scale 1: a year of heavy use. */
const USUAL_COUNTS = {
  films: 500,
  materials: 500,
  reviews: 100,
  lines: 500,
  projects: 10,
  tasks: 200,
};
const REVIEW_WORD_COUNT = 1_500;
const DAY_MS = 86_400_000;

class NotebookGenerator {
  private readonly random: SeededRandom;
  private readonly text: TextGenerator;

  constructor(
    seed: number,
    private readonly scale: number,
    private readonly now: Date,
  ) {
    this.random = new SeededRandom(seed);
    this.text = new TextGenerator(this.random);
  }

  generateRecords(): NotebookRecords {
    const films = this.createList(USUAL_COUNTS.films, () => this.createFilm());
    const categories = CATEGORY_NAMES.map((name) => ({ ...this.createIdentity(), name }));
    const projects = this.createList(USUAL_COUNTS.projects, () => this.createProject());
    const dialogueLines: DialogueLine[] = [];
    while (dialogueLines.length < USUAL_COUNTS.lines * this.scale) {
      dialogueLines.push(this.createLine(films, projects, dialogueLines));
    }
    return {
      films,
      categories,
      projects,
      dialogueLines,
      materials: this.createList(USUAL_COUNTS.materials, () =>
        this.createMaterial(films, categories),
      ),
      reviews: this.createList(USUAL_COUNTS.reviews, () => this.createReview(films)),
      tasks: this.createList(USUAL_COUNTS.tasks, () =>
        this.createTask(this.random.pickItem(projects)),
      ),
    };
  }

  private createList<Item>(usualCount: number, createItem: () => Item): Item[] {
    return Array.from({ length: Math.ceil(usualCount * this.scale) }, createItem);
  }

  /** Creation times spread over `scale` years before `now`. */
  private createIdentity() {
    const ageMs = this.random.nextFraction() * this.scale * 365 * DAY_MS;
    const createdAt = new Date(this.now.getTime() - ageMs).toISOString();
    return { id: this.random.nextUuid(), createdAt };
  }

  private createMetadata() {
    const identity = this.createIdentity();
    return { ...identity, updatedAt: identity.createdAt };
  }

  private createFilm(): Film {
    const { random, text } = this;
    const metadata = this.createMetadata();
    const status = random.pickItem(FILM_STATUSES);
    const isWatched = status !== 'want';
    return {
      ...metadata,
      title: text.createTitle(),
      year: random.keepOrNull(0.9, random.nextInteger(1920, this.now.getFullYear())),
      director: random.keepOrNull(0.8, random.pickItem(PERSON_NAMES)),
      genre: random.keepOrNull(0.7, random.pickItem(GENRES)),
      plot: random.keepOrNull(0.5, text.createProse(30)),
      note: random.keepOrNull(0.4, text.createProse(20)),
      posterUri: random.keepOrNull(0.2, `${metadata.id}.jpg`),
      externalId: null,
      status,
      rating: isWatched ? random.keepOrNull(0.8, random.nextInteger(0, 20) / 2) : null,
      watchedOn: isWatched ? toLocalDate(metadata.createdAt) : null,
    };
  }

  private createMaterial(films: readonly Film[], categories: readonly Category[]): Material {
    const { random, text } = this;
    const metadata = this.createMetadata();
    const timecode = new Date(random.nextInteger(0, 9_000) * 1_000).toISOString().slice(11, 19);
    return {
      ...metadata,
      title: text.createTitle(),
      imageUri: `${metadata.id}.jpg`,
      categoryId: random.keepOrNull(0.85, random.pickItem(categories).id),
      filmId: random.keepOrNull(0.7, random.pickItem(films).id),
      timecode: random.keepOrNull(0.6, timecode),
      shotType: random.keepOrNull(0.7, random.pickItem(SHOT_TYPES)),
      note: random.keepOrNull(0.6, text.createProse(25)),
    };
  }

  private createReview(films: readonly Film[]): Review {
    const { random, text } = this;
    return {
      ...this.createMetadata(),
      title: text.createTitle(),
      filmId: random.keepOrNull(0.9, random.pickItem(films).id),
      body: text.createMarkdown(REVIEW_WORD_COUNT),
      status: random.pickItem(REVIEW_STATUSES),
      tags: random.pickSubset(TAGS, 0.2),
    };
  }

  private createLine(
    films: readonly Film[],
    projects: readonly Project[],
    earlierLines: readonly DialogueLine[],
  ): DialogueLine {
    const { random, text } = this;
    const kind = earlierLines.length === 0 ? 'original' : random.pickItem(DIALOGUE_KINDS);
    return {
      ...this.createMetadata(),
      kind,
      text: text.createProse(random.nextInteger(5, 40)),
      speaker: random.keepOrNull(0.8, random.pickItem(PERSON_NAMES)),
      filmId: kind === 'excerpt' ? random.pickItem(films).id : null,
      parentId: kind === 'rewrite' ? random.pickItem(earlierLines).id : null,
      projectId: random.keepOrNull(0.3, random.pickItem(projects).id),
      tags: random.pickSubset(TAGS, 0.1),
    };
  }

  private createProject(): Project {
    return {
      ...this.createIdentity(),
      name: this.text.createTitle(),
      description: this.text.createProse(20),
      collaborators: this.random.pickSubset(PERSON_NAMES, 0.3),
    };
  }

  private createTask({ id: projectId, collaborators }: Project): Task {
    const { random, text } = this;
    const progress = random.pickItem([0, 0, 25, 50, 80, 100, 100]);
    const dueDate = toLocalDate(this.now.getTime() + random.nextInteger(-30, 90) * DAY_MS);
    return {
      ...this.createMetadata(),
      ...applyTaskEdit({ status: 'todo', progress: 0 }, { progress }),
      projectId,
      title: text.createTitle(),
      type: random.pickItem(TASK_TYPES),
      assignee: random.pickItem([null, ...collaborators]),
      dueDate: random.keepOrNull(0.6, dueDate),
      notes: random.keepOrNull(0.3, text.createProse(20)),
    };
  }
}

/**
 * Returns the same valid records for the same arguments. `scale` 1 is the usual notebook and 10 the
 * large one. The caller writes a file for each name from `listImageFileNames`.
 */
export function generateNotebookRecords(seed: number, scale: number, now: Date): NotebookRecords {
  return new NotebookGenerator(seed, scale, now).generateRecords();
}
