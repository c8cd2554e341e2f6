import type Ionicons from '@expo/vector-icons/Ionicons';
import type { SFSymbol } from 'expo-symbols';

import type { ColorToken } from '@/constants/tokens';

type IconGlyphs = readonly [ionicon: keyof typeof Ionicons.glyphMap, symbol: SFSymbol];

/** Each icon's Ionicons glyph (Android) and SF Symbol (iOS). */
export const ICON_GLYPHS = {
  add: ['add', 'plus'],
  alert: ['alert-circle', 'exclamationmark.circle.fill'],
  back: ['chevron-back', 'chevron.left'],
  calendar: ['calendar-outline', 'calendar'],
  camera: ['camera-outline', 'camera'],
  category: ['pricetag-outline', 'tag'],
  categories: ['pricetags-outline', 'tag'],
  check: ['checkmark', 'checkmark'],
  clear: ['close-circle', 'xmark.circle.fill'],
  close: ['close', 'xmark'],
  collapse: ['chevron-up', 'chevron.up'],
  delete: ['trash-outline', 'trash'],
  dialogue: ['chatbubbles-outline', 'bubble.left.and.bubble.right'],
  done: ['checkmark-circle-outline', 'checkmark.circle'],
  edit: ['create-outline', 'square.and.pencil'],
  editFilled: ['create', 'square.and.pencil'],
  expand: ['chevron-down', 'chevron.down'],
  export: ['arrow-up-circle-outline', 'arrow.up.circle'],
  film: ['film-outline', 'film'],
  filmFilled: ['film', 'film.fill'],
  forward: ['chevron-forward', 'chevron.right'],
  home: ['home-outline', 'house'],
  homeFilled: ['home', 'house.fill'],
  image: ['image-outline', 'photo'],
  images: ['images-outline', 'photo.on.rectangle'],
  imagesFilled: ['images', 'photo.fill.on.rectangle.fill'],
  import: ['arrow-down-circle-outline', 'arrow.down.circle'],
  inProgress: ['contrast-outline', 'circle.lefthalf.filled'],
  lock: ['lock-closed-outline', 'lock'],
  more: ['ellipsis-horizontal', 'ellipsis'],
  notes: ['reader-outline', 'note.text'],
  person: ['person-outline', 'person'],
  play: ['play', 'play.fill'],
  preview: ['eye-outline', 'eye'],
  project: ['videocam-outline', 'video'],
  projectFilled: ['videocam', 'video.fill'],
  remove: ['remove', 'minus'],
  review: ['document-text-outline', 'doc.text'],
  rewatch: ['repeat', 'repeat'],
  rewrite: ['return-down-forward', 'arrow.turn.down.right'],
  search: ['search-outline', 'magnifyingglass'],
  settings: ['settings-outline', 'gearshape'],
  share: ['share-outline', 'square.and.arrow.up'],
  sort: ['swap-vertical', 'arrow.up.arrow.down'],
  star: ['star', 'star.fill'],
  task: ['checkbox-outline', 'checkmark.square'],
  todo: ['ellipse-outline', 'circle'],
  want: ['bookmark', 'bookmark.fill'],
  watched: ['checkmark-circle', 'checkmark.circle.fill'],
} as const satisfies Record<string, IconGlyphs>;

export type IconName = keyof typeof ICON_GLYPHS;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}
