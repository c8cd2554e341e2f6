/** A range of UTF-16 code units. A cursor has `start === end`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextRange;
}

export interface Replacement extends TextRange {
  text: string;
  /** A cursor at `start` stays before `text`. By default it moves after it. */
  isAfterCursor?: boolean;
}

export interface Line {
  start: number;
  text: string;
}

/** Limits `index` to `text`, and moves it out of a surrogate pair. */
function clampIndex(text: string, index: number): number {
  const clampedIndex = Math.max(0, Math.min(index, text.length));
  const isInSurrogatePair = (text.codePointAt(clampedIndex - 1) ?? 0) > 0xffff;
  return isInSurrogatePair ? clampedIndex - 1 : clampedIndex;
}

/**
 * Orders the selection and limits it to the text. An input can report a reversed selection, or
 * keep a stale one after dictation replaces its text.
 */
export function normalizeSelection({ text, selection: { start, end } }: EditorState): EditorState {
  const selection = {
    start: clampIndex(text, Math.min(start, end)),
    end: clampIndex(text, Math.max(start, end)),
  };
  return { text, selection };
}

/** Applies non-overlapping `replacements` and keeps the selection on the same characters. */
export function applyReplacements(state: EditorState, replacements: Replacement[]): EditorState {
  const ordered = [...replacements].sort(
    (left, right) => left.start - right.start || left.end - right.end,
  );

  function mapIndex(index: number): number {
    return ordered.reduce((mappedIndex, { start, end, text, isAfterCursor }) => {
      if (index < start || (index === start && isAfterCursor)) return mappedIndex;
      return mappedIndex + text.length - (Math.min(index, end) - start);
    }, index);
  }

  const parts = ordered.map(
    ({ start, text }, index) => state.text.slice(ordered[index - 1]?.end ?? 0, start) + text,
  );
  return {
    text: parts.join('') + state.text.slice(ordered.at(-1)?.end ?? 0),
    selection: { start: mapIndex(state.selection.start), end: mapIndex(state.selection.end) },
  };
}

/** Returns the cursor's line, or the non-blank lines that the selection touches. */
export function listSelectedLines({ text, selection }: EditorState): Line[] {
  let start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lines: Line[] = [];
  for (const lineText of text.slice(start).split('\n')) {
    lines.push({ start, text: lineText });
    start += lineText.length + 1;
    if (start >= selection.end) break;
  }
  return lines.length === 1 ? lines : lines.filter((line) => line.text.trim() !== '');
}
