const TIMECODE_PATTERN = /^(?:(\d{1,2}):)?([0-5]?\d):([0-5]?\d)$/;

/** Normalizes `h:mm:ss` or `m:ss` to `hh:mm:ss`. Returns null for any other `input`. */
export function parseTimecode(input: string): string | null {
  const match = TIMECODE_PATTERN.exec(
    input
      .normalize('NFKC')
      .trim()
      .replace(/\s*:\s*/g, ':'),
  );
  if (!match) return null;
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return [hours, minutes, seconds].map((part) => part.padStart(2, '0')).join(':');
}
