import { parseTimecode } from './timecode';

it.each([
  ['1:02:03', '01:02:03'],
  ['1.02.03', '01:02:03'],
  ['2:03', '00:02:03'],
  ['00:00:00', '00:00:00'],
  ['99:59:59', '99:59:59'],
  ['1:2:3', '01:02:03'],
  [' 1 : 02 : 03 ', '01:02:03'],
  ['１：０２：０３', '01:02:03'],
])('normalizes %j to %j', (input, expectedTimecode) => {
  expect(parseTimecode(input)).toBe(expectedTimecode);
});

it.each(['00:61:00', '00:00:60', '100:00:00', '1:02:03:04', '-1:00', '12', '1:', 'a:bc', ''])(
  'rejects %j',
  (input) => {
    expect(parseTimecode(input)).toBeNull();
  },
);
