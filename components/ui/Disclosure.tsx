import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

type Props = { heading: ReactNode; startsOpen?: boolean; children: ReactNode };

/** A line of a `RowGroup` that opens to show more. */
export function Disclosure({ heading, startsOpen = false, children }: Props) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-12 flex-row items-center gap-3 px-3 py-2 active:bg-tint"
      >
        {heading}
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Pressable>
      {isOpen && children}
    </View>
  );
}
