import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnswerText } from '@/hooks/weekly/use-attempt';
import { saveDraft } from '@/store/weekly';

/** More than a sitting's tries, and few enough to draw without a virtual list. */
const MAX_LINES = 50;

type Props = {
  id: string;
  /** Oldest first. */
  history: readonly string[];
  onPicked: () => void;
  onClose: () => void;
};

/** Makes an answer of lines that were run in the terminal, in the order in which they ran. */
export function LinePicker({ id, history, onPicked, onClose }: Props) {
  const answer = useAnswerText(id);
  const newestFirst = [...new Set([...history].reverse())].slice(0, MAX_LINES);
  const [picked, setPicked] = useState(newestFirst.slice(0, 1));
  const toggle = (line: string) =>
    setPicked(picked.includes(line) ? picked.filter((other) => other !== line) : [...picked, line]);
  const hasAnswer = answer.trim() !== '';

  function finish(kept: string[]) {
    onClose();
    onPicked();
    saveDraft(id, [...kept, ...newestFirst.filter((line) => picked.includes(line)).reverse()].join('\n'));
  }

  const isNonePicked = picked.length === 0;
  const buttons = history.length > 0 && (
    <>
      {hasAnswer && (
        <Button
          kind="quiet"
          label="Add to the answer"
          className="grow"
          disabled={isNonePicked}
          onPress={() => finish([answer.trimEnd()])}
        />
      )}
      <Button
        kind="primary"
        label={hasAnswer ? 'Replace the answer' : 'Put in the answer'}
        className="grow"
        disabled={isNonePicked}
        onPress={() => finish([])}
      />
    </>
  );
  return (
    <Sheet title="Pick lines for your answer" footer={buttons} onClose={onClose}>
      <Text variant="small" tone="muted">
        {history.length === 0
          ? 'Run a command in the terminal first. It will be listed here.'
          : 'Newest first. Your answer starts in the home folder of a fresh machine, so pick every line that it needs.'}
      </Text>
      {history.length > 0 && (
        <RowGroup>
          {newestFirst.map((line) => (
            <Pressable
              key={line}
              role="checkbox"
              aria-checked={picked.includes(line)}
              onPress={() => toggle(line)}
              className="min-h-11 flex-row items-center gap-3 px-3 py-2 active:bg-tint"
            >
              <Icon name={picked.includes(line) ? 'check-box' : 'check-box-outline-blank'} tone="accent" />
              <View className="flex-1">
                <Code code={line} numberOfLines={4} />
              </View>
            </Pressable>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
