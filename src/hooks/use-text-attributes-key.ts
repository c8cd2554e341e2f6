import { useWindowDimensions } from 'react-native';

/**
 * Returns a key that changes with the text attributes of an input whose text has `color`.
 *
 * Fabric writes `defaultValue` back into an uncontrolled input whenever those attributes change
 * (`BaseTextInputShadowNode::updateStateIfNeeded`), discarding what was typed. The input must
 * therefore remount with its current text. Border and background colours do not have this effect.
 */
export function useTextAttributesKey(color: string): string {
  const { fontScale } = useWindowDimensions();
  return `${color}:${fontScale}`;
}
