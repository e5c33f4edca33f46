import { totalMemory } from 'expo-device';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInstalledShells } from '@/hooks/use-installed-shells';
import { DEFAULT_SHELL, needsMemoryWarning, type TabKind } from '@/lib/terminal/tabs';
import { ptyProvider } from '@/platform/pty';
import { openTab, useTabs } from '@/store/tabs';

const KINDS: TabKind[] = ['virtual', 'real'];
const ABOUT = {
  virtual: 'A practice machine with files to explore. Nothing in it can touch your device.',
  native: "A real shell in the app's private folder, with no root. It can reach the network, and ssh.",
  'stand-in': 'The real shell is part of the Android app. Here, a stand-in only echoes what you type.',
};
const LOW_MEMORY = 'This device has under 4 GB of memory. With three or more real tabs, Android may end one.';

export function NewTabSheet({ onClose }: { onClose: () => void }) {
  const [kind, setKind] = useState<TabKind>('virtual');
  const [shell, setShell] = useState(DEFAULT_SHELL);
  const shells = useInstalledShells();
  const isLowOnMemory = useTabs(({ tabs }) => needsMemoryWarning(tabs, totalMemory));
  const provider = ptyProvider();
  const isReal = kind === 'real';
  const isUnavailable = isReal && provider.kind === 'unavailable';

  const open = (
    <Button
      kind="primary"
      className="grow"
      label={`Open ${kind} tab`}
      disabled={isUnavailable}
      onPress={() => {
        onClose();
        openTab(kind, isReal ? shell : DEFAULT_SHELL);
      }}
    />
  );
  return (
    <Sheet title="New tab" footer={open} onClose={onClose}>
      <Choices label="Kind" options={KINDS} value={kind} onChange={setKind} />
      <Text tone="muted">
        {!isReal ? ABOUT.virtual : provider.kind === 'unavailable' ? provider.reason : ABOUT[provider.kind]}
      </Text>
      {isReal && !isUnavailable && (
        <Section title="Shell">
          <Choices label="Shell" options={shells} value={shell} onChange={setShell} titleOf={String} />
          <Button
            kind="quiet"
            icon="download"
            label="Install more shells"
            onPress={() => {
              onClose();
              router.navigate('/packages');
            }}
          />
          {isLowOnMemory && <Notice kind="warning" text={LOW_MEMORY} />}
        </Section>
      )}
    </Sheet>
  );
}
