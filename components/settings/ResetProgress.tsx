import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { resetAllProgress } from '@/store/quiz';
import { showToast } from '@/store/toast';

const CONSEQUENCES = [
  'Goes for good: your XP, level, streak, badges, mastered commands and quiz history.',
  'Stays: settings, bookmarks, Pro, your shells and their files, and your weekly answers.',
  'A Daily Challenge that you have played, or a week that has been revealed, cannot be tried again.',
].join('\n\n');

export function ResetProgress() {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label="Reset progress" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Reset progress?"
          message={CONSEQUENCES}
          confirmLabel="Erase my progress"
          isDestructive
          onConfirm={() => {
            resetAllProgress();
            showToast('Progress reset');
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
