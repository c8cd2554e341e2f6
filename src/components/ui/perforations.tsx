import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from './theme-scope';

const PITCH = 20;
const HOLE_WIDTH = 11;
const ROW_HEIGHT = 24;

/** Returns the path of `holeCount` rounded 11 × 8 holes, `pitch` apart, the first at (`x`, `y`). */
export function createPerforationPath(x: number, y: number, holeCount: number, pitch: number) {
  return Array.from(
    { length: holeCount },
    (_, index) => `M${x + index * pitch + 2} ${y}h7q2 0 2 2v4q0 2-2 2h-7q-2 0-2-2v-4q0-2 2-2z`,
  ).join('');
}

/** A full-width row of sprocket holes, spaced so that none is cut by the screen's edge. */
export function Perforations() {
  const { width } = useWindowDimensions();
  const holeCount = Math.round(width / PITCH);
  const pitch = width / holeCount;
  return (
    <View aria-hidden>
      <Svg width={width} height={ROW_HEIGHT}>
        <Path
          d={createPerforationPath((pitch - HOLE_WIDTH) / 2, 8, holeCount, pitch)}
          fill={useColors().perforation}
        />
      </Svg>
    </View>
  );
}
