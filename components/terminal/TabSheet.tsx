import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { cleanTitle, LONGEST_TITLE, type TerminalTab } from '@/lib/terminal/tabs';
import { closeTabs, mayHaveJobs, renameTab } from '@/store/tabs';

const STILL_RUNNING = {
  virtual: 'A job is still running or stopped in this tab. Closing the tab ends it.',
  real: 'Its shell is still running. Closing the tab ends the shell and any job in it.',
};

/** Renames or closes one tab. */
export function TabSheet({ tab, onClose }: { tab: TerminalTab; onClose: () => void }) {
  const [typed, setTyped] = useState(tab.title);
  const [error, setError] = useState<string>();
  const [isAsking, setAsking] = useState(false);
  const closeTab = () => closeTabs(({ id }) => id === tab.id);

  function rename() {
    const title = cleanTitle(typed);
    if (title === '') return setError('Type a name for the tab.');
    renameTab(tab.id, title);
    onClose();
  }

  function askOrClose() {
    if (mayHaveJobs(tab)) return setAsking(true);
    onClose();
    closeTab();
  }

  if (isAsking) {
    return (
      <ConfirmSheet
        title={`Close ${tab.title}?`}
        message={STILL_RUNNING[tab.kind]}
        confirmLabel="Close anyway"
        isDestructive
        onConfirm={closeTab}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={tab.title} onClose={onClose}>
      <Section title="Name">
        <TextField
          label="Tab name"
          value={typed}
          error={error}
          maxLength={LONGEST_TITLE}
          selectTextOnFocus
          onChangeText={setTyped}
          onSubmitEditing={rename}
        />
      </Section>
      <Button kind="primary" label="Rename" onPress={rename} />
      <Button kind="danger" label="Close tab" onPress={askOrClose} />
    </Sheet>
  );
}
