import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { paragraphsOf } from '@/lib/weekly/wording';

import { Sentence } from './Prose';

/** Keeps what to do in sight above a phone's terminal. */
export function TaskReminder({ task }: { task: string }) {
  const [isWhole, setIsWhole] = useState(false);
  const paragraphs = paragraphsOf(task);
  return (
    <Pressable
      role="button"
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
      className="min-h-11 flex-row items-center gap-2 border-b border-border bg-panel py-1 pl-4 pr-3 active:bg-tint"
    >
      <Sentence
        text={paragraphs.slice(paragraphs.length > 1 ? 1 : 0).join('\n')}
        variant="small"
        numberOfLines={isWhole ? undefined : 2}
        className="flex-1"
      />
      <Icon name={isWhole ? 'expand-less' : 'expand-more'} />
    </Pressable>
  );
}
