import { useEffect, useRef } from 'react';
import { Pressable } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Hold } from '@/lib/terminal/input/sticky';
import type { TerminalInput } from '@/lib/terminal/input/terminal-input';
import { haptics } from '@/platform/haptics';

import type { KeyDefinition } from './key-pages';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 60;
/** What the narrowest key holds at the usual size. */
const LONGEST_LABEL = 4;

type Props = { definition: KeyDefinition; input: TerminalInput; hold?: Hold; onSticky: () => void };

export function ExtraKey({ definition, input, hold, onSticky }: Props) {
  const { label, spoken = label, icon, repeats } = definition;
  const repeating = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeating = () => clearInterval(repeating.current);
  useEffect(() => stopRepeating, []);

  function act() {
    if ('press' in definition) input.press(definition.press);
    else if ('pastes' in definition) void input.pasteClipboard();
    else {
      input.tap(definition.sticky);
      onSticky();
    }
  }

  function startRepeating() {
    act();
    repeating.current = setInterval(act, REPEAT_EVERY_MS);
  }

  const isHeld = hold !== undefined && hold !== 'off';
  const tone = isHeld ? 'on-accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={isHeld ? `${spoken}, ${hold === 'locked' ? 'locked' : 'on'}` : spoken}
      // On release, so that a swipe to the next page presses nothing.
      onPress={() => {
        haptics.tap();
        act();
      }}
      onLongPress={repeats ? startRepeating : undefined}
      delayLongPress={REPEAT_AFTER_MS}
      onPressOut={stopRepeating}
      className={cn(
        'h-11 flex-1 flex-row items-center justify-center rounded border active:border-accent active:opacity-70',
        isHeld ? 'border-accent bg-accent' : 'border-border bg-tint',
      )}
    >
      {icon ? (
        <Icon name={icon} tone={tone} size={18} />
      ) : (
        <Text
          variant={label.length > LONGEST_LABEL ? 'small' : 'body'}
          tone={tone}
          weight="medium"
          numberOfLines={1}
        >
          {label}
        </Text>
      )}
      {hold === 'locked' && <Icon name="lock" tone={tone} size={12} />}
    </Pressable>
  );
}
