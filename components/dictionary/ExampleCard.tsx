import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { TryExample } from '@/components/terminal/TryExample';
import { Chip } from '@/components/ui/Chip';
import { Code } from '@/components/ui/Code';
import { copyText } from '@/components/ui/copy';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import type { Example } from '@/lib/dictionary/types';
import { canRunInSandbox } from '@/lib/sandbox/can-run';

import { openExplanation } from './links';

export function ExampleCard({ example: { code, explain, destructive } }: { example: Example }) {
  const canRun = useMemo(() => canRunInSandbox(code), [code]);
  return (
    <Panel>
      <Text variant="small">{explain}</Text>
      <Pressable
        role="button"
        aria-label={`Copy ${code}`}
        onPress={() => copyText(code)}
        className="min-h-11 flex-row items-center gap-2 rounded border border-border bg-well px-3 py-2 active:border-accent"
      >
        <Code code={code} className="flex-1" />
        <Icon name="content-copy" size={16} />
      </Pressable>
      {destructive && <StateTag tone="bad" label="Destructive: check before you run it" />}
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
