import type { z } from 'zod';

import { type DialogueKind, type DialogueLine, dialogueLineFieldsSchema } from './dialogue-line';
import { findMissingLink } from './dialogue-links';

export type DialogueFormValues = z.input<typeof dialogueLineFieldsSchema>;

/** The kind and links that a new line starts with. */
export interface DialoguePreset {
  kind?: DialogueKind;
  filmId?: string;
  parentId?: string;
  projectId?: string;
}

const MISSING_LINK_MESSAGES = {
  filmId: 'Choose the film this line is from.',
  parentId: 'Choose the line you’re rewriting.',
};

/**
 * Returns the editor's schema for `savedLine`, which is undefined for a new line. An Excerpt needs
 * a film and a Rewrite a parent, unless `savedLine` has that kind and a delete already cleared the
 * link.
 */
export function createDialogueFormSchema(savedLine: DialogueLine | undefined) {
  return dialogueLineFieldsSchema.superRefine((fields, context) => {
    const missingLink = findMissingLink(fields);
    if (missingLink === null) return;
    if (savedLine && findMissingLink(savedLine) === missingLink) return;
    context.addIssue({
      code: 'custom',
      path: [missingLink],
      message: MISSING_LINK_MESSAGES[missingLink],
    });
  });
}

/** Infers the kind from the links of `preset`. Without a film to quote, a line is an Original. */
export function getDefaultKind(preset: DialoguePreset, hasFilms: boolean): DialogueKind {
  if (preset.kind) return preset.kind;
  if (preset.parentId) return 'rewrite';
  if (preset.filmId) return 'excerpt';
  if (preset.projectId) return 'original';
  return hasFilms ? 'excerpt' : 'original';
}

export function createNewLineValues(preset: DialoguePreset, hasFilms: boolean): DialogueFormValues {
  return {
    kind: getDefaultKind(preset, hasFilms),
    text: '',
    speaker: '',
    filmId: preset.filmId ?? null,
    parentId: preset.parentId ?? null,
    projectId: preset.projectId ?? null,
    tags: [],
  };
}

export function toDialogueFormValues(line: DialogueLine): DialogueFormValues {
  const { kind, text, speaker, filmId, parentId, projectId, tags } = line;
  return { kind, text, speaker: speaker ?? '', filmId, parentId, projectId, tags };
}

/** The preset of a new Rewrite of `parent`. It stays in the project of `parent`. */
export function createRewritePreset(parent: DialogueLine): DialoguePreset {
  return { parentId: parent.id, projectId: parent.projectId ?? undefined };
}
