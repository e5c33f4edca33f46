import { Pressable, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/Text';

const PANES = ['Task', 'Terminal'] as const;
export type Pane = (typeof PANES)[number];

export function PaneTabs({ pane, onChange }: { pane: Pane; onChange: (pane: Pane) => void }) {
  return (
    <View role="tablist" className="flex-row self-stretch">
      {PANES.map((name) => (
        <Pressable
          key={name}
          role="tab"
          aria-selected={name === pane}
          onPress={() => onChange(name)}
          className={cn(
            'min-h-11 justify-center border-b-2 px-3 active:bg-tint',
            name === pane ? 'border-accent' : 'border-transparent',
          )}
        >
          <Text weight={name === pane ? 'bold' : 'regular'} tone={name === pane ? 'accent' : 'muted'}>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
