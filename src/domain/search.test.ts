import { matchesQuery } from './search';

it.each([
  ['Amélie', 'amelie'],
  ['Amelie', 'AMÉLIE'],
  ['重庆森林', '森林'],
  ['100% Wolf', '%'],
  ["Rosemary's Baby", 'rosemary’s'],
  ['Rosemary’s Baby', "rosemary's"],
  ['Heat', 'ｈｅａｔ'],
  ['ゴジラ', 'ｺﾞｼﾞﾗ'],
  ['Smultronstället på Øya', 'smultronstallet oya'],
  ['In the Mood for Love', ' love  mood '],
  ['Heat', ''],
])('"%s" matches the query "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it.each([
  ['Heat', '%'],
  ['Heat', 'h_at'],
  ['Heat', 'h.at'],
  ['In the Mood for Love', 'mood hate'],
])('"%s" does not match the query "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(false);
});
