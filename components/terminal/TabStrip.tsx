import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { IconButton } from '@/components/ui/IconButton';
import { Lamp } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import type { TerminalTab } from '@/lib/terminal/tabs';
import { capitalised } from '@/lib/wording';
import { haptics } from '@/platform/haptics';
import { showTab, useTabs } from '@/store/tabs';

/** How much of the tab before the active one stays in sight, to show that the strip scrolls. */
const PEEK = 40;

type Props = {
  activeId?: string;
  onEdit: (tab: TerminalTab) => void;
  onNew: () => void;
  onTools: () => void;
};

export function TabStrip({ activeId, onEdit, onNew, onTools }: Props) {
  const tabs = useTabs((record) => record.tabs);
  const strip = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string | undefined, number>());
  const reveal = (id?: string) => {
    const left = lefts.current.get(id);
    if (left !== undefined) strip.current?.scrollTo({ x: Math.max(0, left - PEEK) });
  };
  useEffect(() => reveal(activeId), [activeId]);

  return (
    <View className="flex-row items-center border-b border-border bg-ground">
      <ScrollView
        ref={strip}
        onLayout={() => reveal(activeId)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="flex-1"
      >
        <View role="tablist" aria-label="Shells" className="flex-row gap-1 p-1">
          {tabs.map((tab) => {
            const isActive = tab.id === activeId;
            const hasExited = tab.state === 'exited';
            const tone = tab.kind === 'real' ? 'warn' : 'accent';
            return (
              <Pressable
                key={tab.id}
                role="tab"
                aria-selected={isActive}
                aria-label={`${tab.title}, ${capitalised(tab.kind)}${hasExited ? ', exited' : ''}`}
                accessibilityHint="Long press to rename or close"
                onPress={() => showTab(tab.id)}
                onLongPress={() => {
                  haptics.tap();
                  onEdit(tab);
                }}
                onLayout={({ nativeEvent }) => {
                  lefts.current.set(tab.id, nativeEvent.layout.x);
                  if (isActive) reveal(tab.id);
                }}
                className={cn(
                  'min-h-11 flex-row items-center gap-2 rounded border px-2.5 active:opacity-70',
                  isActive ? 'border-accent bg-tint' : 'border-border',
                )}
              >
                <Lamp tone={hasExited ? 'muted' : 'good'} />
                <View>
                  <Text variant="small" weight="bold" tone={isActive ? 'text' : 'muted'} numberOfLines={1}>
                    {tab.title}
                  </Text>
                  <Text variant="small" tone={tone}>
                    {capitalised(tab.kind)}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
      <IconButton icon="add" label="New tab" tone="accent" onPress={onNew} />
      <IconButton icon="more-vert" label="Terminal menu" onPress={onTools} />
    </View>
  );
}
