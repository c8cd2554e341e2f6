import { getInitials } from './initials';

it.each([
  ['Mina Okafor', 'MO'],
  ['priya', 'P'],
  ['  Ana  Maria   Silva ', 'AS'],
  ['Jon (sound)', 'JS'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['王家卫', '王'],
  ['是枝 裕和', '是'],
  ['𠮷田', '𠮷'],
  ['Mei 🎬', 'M'],
  ['🎬 Crew', '🎬'],
  ['👩🏽‍🎤 Singer', '👩🏽‍🎤'],
  ['🇯🇵 Unit', '🇯🇵'],
  ['???', '?'],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
