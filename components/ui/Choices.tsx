import { View } from 'react-native';

import { capitalised } from '@/lib/wording';

import { Chip } from './Chip';

type Props<T> = {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
  titleOf?: (option: T) => string;
};

/** One of a few options, as a row of chips. */
export function Choices<T extends string | number>({ label, options, value, onChange, titleOf }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option}
          label={titleOf?.(option) ?? capitalised(String(option))}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
