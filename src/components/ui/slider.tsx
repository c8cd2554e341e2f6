import NativeSlider from '@react-native-community/slider';
import { Platform } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { useColors } from './theme-scope';

interface SliderProps {
  /** The accessibility label. */
  label: string;
  /** Null shows the thumb at zero; releasing it there reports 0. */
  value: number | null;
  valueLabel: string;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Called on release, after the last `onChange` of the drag. */
  onDragEnd?: () => void;
}

export function Slider({ label, value, valueLabel, max, step, onChange, onDragEnd }: SliderProps) {
  const colors = useColors();
  const roundedValue = Math.round(value ?? 0);

  function handleChange(position: number) {
    // Native sliders report floats, such as 7.4999 for 7.5.
    const steppedValue = Math.round(position / step) * step;
    if (steppedValue === value) return;
    playHaptic('selection');
    onChange(steppedValue);
  }

  return (
    <NativeSlider
      accessibilityLabel={label}
      // The native slider is not a `View`, so nothing converts `aria-value*` for it.
      accessibilityValue={{ min: 0, max, now: roundedValue, text: valueLabel }}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={roundedValue}
      aria-valuetext={valueLabel}
      tapToSeek
      minimumValue={0}
      maximumValue={max}
      step={step}
      value={value ?? 0}
      onValueChange={handleChange}
      onSlidingComplete={(position) => {
        handleChange(position);
        onDragEnd?.();
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.chartBar}
      thumbTintColor={Platform.OS === 'ios' ? undefined : colors.accent}
      style={{ height: 44 }}
    />
  );
}
