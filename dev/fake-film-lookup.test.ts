import { FakeFilmLookup } from './fake-film-lookup';

const POSTER_URL = 'bundled://heat.jpg';

afterEach(() => jest.useRealTimers());

test('lists Heat first among the titles that match "Heat"', async () => {
  const results = await new FakeFilmLookup().search('Heat');

  expect(results.map(({ title }) => title)).toEqual([
    'Heat',
    'In the Heat of the Night',
    'Body Heat',
    'The Big Heat',
  ]);
});

test('returns a poster with JPEG start and end markers', async () => {
  const bytes = await new FakeFilmLookup().posterBytes(POSTER_URL);

  expect([...bytes.slice(0, 2), ...bytes.slice(-2)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

test('returns no results in mode empty', async () => {
  expect(await new FakeFilmLookup('empty').search('Heat')).toEqual([]);
});

test.each(['error', 'unavailable'] as const)('rejects a search in mode %s', async (mode) => {
  await expect(new FakeFilmLookup(mode).search('Heat')).rejects.toThrow(mode);
});

test('rejects a poster download in mode poster-error', async () => {
  const lookup = new FakeFilmLookup('poster-error');

  await expect(lookup.posterBytes(POSTER_URL)).rejects.toThrow('poster-error');
});

test('is unavailable once mode is set to unavailable', () => {
  const lookup = new FakeFilmLookup();

  lookup.mode = 'unavailable';

  expect(lookup.isAvailable).toBe(false);
});

test('responds after 10 s in mode slow', async () => {
  jest.useFakeTimers();
  const onResults = jest.fn();
  void new FakeFilmLookup('slow').search('Heat').then(onResults);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResults).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResults).toHaveBeenCalled();
});
