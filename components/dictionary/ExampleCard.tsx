import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { TryExample } from '@/components/terminal/TryExample';
import { Chip } from '@/components/ui/Chip';
import { Code } from '@/components/ui/Code';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Example } from '@/lib/dictionary/types';
import { canRunInSandbox } from '@/lib/sandbox/can-run';
import { showToast } from '@/store/toast';

import { openExplanation } from './links';

async function copy(code: string) {
  showToast((await setStringAsync(code)) ? 'Copied' : 'Could not copy. Allow the clipboard and try again.');
}

export function ExampleCard({ example: { code, explain, destructive } }: { example: Example }) {
  const canRun = useMemo(() => canRunInSandbox(code), [code]);
  return (
    <Panel>
      <Text variant="small">{explain}</Text>
      <Pressable
        role="button"
        aria-label={`Copy ${code}`}
        onPress={() => copy(code)}
        className="min-h-11 flex-row items-center gap-2 rounded border border-border bg-well px-3 py-2 active:border-accent"
      >
        <Code code={code} className="flex-1" />
        <Icon name="content-copy" size={16} />
      </Pressable>
      {destructive && <StatusPill tone="bad" label="Destructive: check before you run it" />}
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip label="Explain" onPress={() => openExplanation(code)} />
        {canRun ? (
          <TryExample code={code} />
        ) : (
          <Text variant="small" tone="muted" className="shrink">
            Not in the virtual shell
          </Text>
        )}
      </View>
    </Panel>
  );
}
