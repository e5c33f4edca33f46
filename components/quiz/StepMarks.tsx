import { View } from 'react-native';

import { cn } from '@/components/ui/cn';
import type { Session } from '@/lib/progress/records';

/** One mark a question: filled when right, hollow when wrong. */
export function StepMarks({ session, index }: { session: Session; index: number }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {session.questionIds.map((id, step) => {
        const answer = session.answers[step];
        const waiting = step === index ? 'border-accent bg-tint' : 'border-border bg-panel';
        const marked = answer?.correct ? 'border-good bg-good' : 'border-bad';
        return <View key={id} className={cn('h-2 flex-1 rounded-sm border', answer ? marked : waiting)} />;
      })}
    </View>
  );
}
