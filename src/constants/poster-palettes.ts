export interface PosterPalette {
  ground: string;
  /** The motif's main shape. */
  light: string;
  /** The motif's secondary shapes. */
  shade: string;
  ink: string;
}

/** Colour schemes of placeholder posters. Each `ink` has at least 4.5:1 contrast on its `ground`. */
export const POSTER_PALETTES: readonly [PosterPalette, ...PosterPalette[]] = [
  { ground: '#2B5F6B', light: '#E9A63F', shade: '#5E8A90', ink: '#F7F1E6' },
  { ground: '#93400F', light: '#F3C77B', shade: '#C4692B', ink: '#FFF6E6' },
  { ground: '#27324F', light: '#F0DDB4', shade: '#566491', ink: '#F7F1E6' },
  { ground: '#3E5530', light: '#E8C56A', shade: '#72894F', ink: '#F7F1E6' },
  { ground: '#6E2A3C', light: '#F1A98C', shade: '#A5526A', ink: '#FBEFE4' },
  { ground: '#E2AE4F', light: '#A32C22', shade: '#F5DCA4', ink: '#2B1A10' },
  { ground: '#33221A', light: '#E0762F', shade: '#75543A', ink: '#F7F1E6' },
  { ground: '#483C6E', light: '#F2B56B', shade: '#7C70A8', ink: '#F7F1E6' },
  { ground: '#DCCBA8', light: '#2B5F6B', shade: '#C4621F', ink: '#2B1A10' },
  { ground: '#9C2B22', light: '#F5E3C0', shade: '#5F1712', ink: '#FFF6E6' },
  { ground: '#173A38', light: '#EB8A5B', shade: '#42766C', ink: '#F7F1E6' },
];
