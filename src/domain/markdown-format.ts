import {
  applyReplacements,
  type EditorState,
  type Line,
  listSelectedLines,
  normalizeSelection,
  type Replacement,
  type TextRange,
} from './editor-state';

export type LineMarker = '# ' | '## ' | '> ';
export type InlineMarker = '**' | '*';

const LINE_MARKER_PATTERN = /^(?:#{1,6} |> ?)/;
const BLOCK_PREFIX_PATTERN = /^[ \t]*(?:#{1,6} |> ?|[-*+] |\d+[.)] )*/;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}'’-]+/gu;

/** Removes `marker` when every selected line has it. Otherwise it replaces each line's marker. */
export function toggleLineMarker(inputState: EditorState, marker: LineMarker): EditorState {
  const state = normalizeSelection(inputState);
  const lines = listSelectedLines(state);
  const isApplied = lines.every((line) => line.text.startsWith(marker));
  return applyReplacements(
    state,
    lines.map(({ start, text }) => ({
      start,
      end: start + (LINE_MARKER_PATTERN.exec(text)?.[0].length ?? 0),
      text: isApplied ? '' : marker,
    })),
  );
}

function listMatchRanges(line: Line, pattern: RegExp): TextRange[] {
  return Array.from(line.text.matchAll(pattern), ({ 0: match, index }) => ({
    start: line.start + index,
    end: line.start + index + match.length,
  }));
}

function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function removeBlockPrefix({ start, text }: Line): Line {
  const prefixLength = BLOCK_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
  return { start: start + prefixLength, text: text.slice(prefixLength) };
}

/** Returns the selected part of `line` without outer spaces, or the word at the cursor. */
function findTarget(line: Line, selection: TextRange): TextRange {
  const start = Math.max(selection.start, line.start);
  if (selection.start === selection.end) {
    const cursor = { start, end: start };
    const words = listMatchRanges(line, WORD_PATTERN);
    return words.find((word) => containsRange(word, cursor)) ?? cursor;
  }
  const text = line.text.slice(start - line.start, Math.max(0, selection.end - line.start));
  const trimmedStart = start + text.length - text.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + text.trim().length };
}

/** Returns the ranges of `line` that `marker` encloses, markers included. */
function listMarkedSpans(line: Line, marker: InlineMarker, cursorIndex: number): TextRange[] {
  const getCharacter = (index: number) => line.text[index - line.start];
  const runs = listMatchRanges(line, /\*+/g)
    // A run around the cursor is an empty pair, such as "**|**".
    .flatMap((run) =>
      run.start + run.end === 2 * cursorIndex
        ? [
            { start: run.start, end: cursorIndex },
            { start: cursorIndex, end: run.end },
          ]
        : [run],
    )
    .filter(({ start, end }) => getCharacter(start - 1) !== ' ' || getCharacter(end) !== ' ')
    // Three asterisks are both bold and italic.
    .filter(({ start, end }) => end - start === marker.length || end - start === 3);
  return runs.flatMap((closingRun, index) => {
    const openingRun = index % 2 === 1 ? runs[index - 1] : undefined;
    return openingRun ? [{ start: openingRun.start, end: closingRun.end }] : [];
  });
}

function createUnwrap({ start, end }: TextRange, marker: InlineMarker): Replacement[] {
  return [
    { start, end: start + marker.length, text: '' },
    { start: end - marker.length, end, text: '' },
  ];
}

/** Encloses `target` in `marker`, merging it with the `spans` that it overlaps or touches. */
function createWrap(target: TextRange, spans: TextRange[], marker: InlineMarker): Replacement[] {
  const overlapping = spans.filter(({ start, end }) => start <= target.end && target.start <= end);
  const start = Math.min(target.start, overlapping[0]?.start ?? Infinity);
  const end = Math.max(target.end, overlapping.at(-1)?.end ?? 0);
  return [
    { start, end: start, text: marker },
    ...overlapping.flatMap((span) => createUnwrap(span, marker)),
    { start: end, end, text: marker, isAfterCursor: true },
  ];
}

/**
 * Moves a cursor that is just before the closing `marker` of non-empty emphasis past it. Trailing
 * spaces move too, because a marker after a space closes nothing. Returns null for any other state.
 */
function exitEmphasis({ text, selection }: EditorState, marker: InlineMarker): EditorState | null {
  if (selection.start !== selection.end || !text.startsWith(marker, selection.start)) return null;
  const lineStart = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineHead = text.slice(lineStart, selection.start).trimEnd();
  const [lineTail = ''] = text.slice(selection.start).split('\n', 1);
  const trimmedLine = { start: 0, text: lineHead + lineTail };
  const runEnd = lineHead.length + lineTail.search(/[^*]|$/);
  const spans = listMarkedSpans(removeBlockPrefix(trimmedLine), marker, lineHead.length);
  const span = spans.find(({ end }) => end === runEnd);
  if (!span || !/[^*]/.test(lineHead.slice(span.start))) return null;

  const contentEnd = lineStart + lineHead.length;
  const spaces = text.slice(contentEnd, selection.start);
  const cursorIndex = selection.start + marker.length;
  return {
    text: text.slice(0, contentEnd) + marker + spaces + text.slice(cursorIndex),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}

/**
 * Toggles `marker` around the selection, or around the word at the cursor. Between words it inserts
 * an empty pair, and at the end of emphasis it moves the cursor out. Each line is marked
 * separately, because emphasis cannot span paragraphs.
 */
export function toggleInlineMarker(inputState: EditorState, marker: InlineMarker): EditorState {
  const state = normalizeSelection(inputState);
  const exitedState = exitEmphasis(state, marker);
  if (exitedState) return exitedState;
  const lines = listSelectedLines(state)
    .map(removeBlockPrefix)
    .map((line) => {
      const target = findTarget(line, state.selection);
      const spans = listMarkedSpans(line, marker, state.selection.start);
      return { target, spans, enclosingSpan: spans.find((span) => containsRange(span, target)) };
    });
  const isApplied = lines.every(({ enclosingSpan }) => enclosingSpan);
  return applyReplacements(
    state,
    lines.flatMap(({ target, spans, enclosingSpan }) => {
      if (!enclosingSpan) return createWrap(target, spans, marker);
      return isApplied ? createUnwrap(enclosingSpan, marker) : [];
    }),
  );
}
