const TIMECODE_PATTERN = /^(?:(\d{1,2}):)?(\d{1,2}):(\d{1,2})$/;
/** A full stop is accepted because numeric keypads have no colon. */
const SEPARATOR_PATTERN = /\s*[:.]\s*/g;
const MAX_MINUTES_OR_SECONDS = 59;

/** Returns the hours, minutes and seconds of `input` without checking their range. */
function splitTimecode(input: string): string[] | null {
  const match = TIMECODE_PATTERN.exec(
    input.normalize('NFKC').trim().replace(SEPARATOR_PATTERN, ':'),
  );
  if (!match) return null;
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return [hours, minutes, seconds];
}

export function hasTimecodeFormat(input: string): boolean {
  return splitTimecode(input) !== null;
}

/** Normalizes `h:mm:ss` or `m:ss` to `hh:mm:ss`. Returns null for any other `input`. */
export function parseTimecode(input: string): string | null {
  const parts = splitTimecode(input);
  if (!parts || parts.slice(1).some((part) => Number(part) > MAX_MINUTES_OR_SECONDS)) return null;
  return parts.map((part) => part.padStart(2, '0')).join(':');
}
