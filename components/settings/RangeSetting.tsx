import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { type Range, snapToRange } from '@/lib/appearance/settings';
import { useAppearance } from '@/store/appearance';

import { Setting } from './Setting';

type Props = {
  label: string;
  range: Range;
  value: number;
  describe: (value: number) => string;
  onChange: (value: number) => void;
  /** For a setting that throws something away on the way down: it changes only when the thumb is let go. */
  waitsForRelease?: boolean;
};

export function RangeSetting({ label, range, value, describe, onChange, waitsForRelease }: Props) {
  const { accent, border } = useAppearance((appearance) => appearance.colours);
  const [dragged, setDragged] = useState<number | null>(null);
  const change = (to: number) => onChange(snapToRange(to, range));
  return (
    <Setting label={label} value={describe(dragged ?? value)}>
      <View className="-my-1 flex-row items-center">
        <IconButton
          icon="remove"
          label={`${label}: less`}
          disabled={value <= range.min}
          onPress={() => change(value - range.step)}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuenow={value}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          style={{ flex: 1, height: 44 }}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          value={value}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={border}
          thumbTintColor={accent}
          onValueChange={waitsForRelease ? setDragged : change}
          onSlidingComplete={(to) => {
            setDragged(null);
            change(to);
          }}
        />
        <IconButton
          icon="add"
          label={`${label}: more`}
          disabled={value >= range.max}
          onPress={() => change(value + range.step)}
        />
      </View>
    </Setting>
  );
}
