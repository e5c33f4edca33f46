import { useMemo } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { IconButton } from '@/components/ui/IconButton';
import { Lamp } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import type { TerminalInput } from '@/lib/terminal/input/terminal-input';
import type { JobSummary, ShellStatus, VirtualShell } from '@/lib/terminal/virtual-shell';
import { counted } from '@/lib/wording';
import { haptics } from '@/platform/haptics';

import { control } from './key-pages';

const WHILE_RUNNING = { C: 'interrupt', Z: 'suspend', D: 'end input' };
const WHILE_ASKING = { R: 'older match', G: 'cancel' };

type TileProps = {
  label: string;
  meaning?: string;
  spoken?: string;
  className?: string;
  onPress: () => void;
};

function Tile({ label, meaning, spoken = label, className, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      aria-label={meaning ? `${spoken}: ${meaning}` : spoken}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className={cn(
        'min-h-11 min-w-11 justify-center rounded border border-border px-2.5 active:bg-tint',
        className,
      )}
    >
      <Text variant="small" weight="bold" tone="accent" numberOfLines={1}>
        {label}
      </Text>
      {!!meaning && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {meaning}
        </Text>
      )}
    </Pressable>
  );
}

function JobsPill({ jobs, onPress }: { jobs: JobSummary[]; onPress: () => void }) {
  const stopped = jobs.filter((job) => job.isStopped).length;
  const label = counted(jobs.length, 'job');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${stopped} stopped`}
      onPress={onPress}
      className={cn(
        'min-h-11 flex-row items-center gap-1.5 rounded border px-2.5 active:bg-tint',
        stopped > 0 ? 'border-warn' : 'border-good',
      )}
    >
      <Lamp tone={stopped > 0 ? 'warn' : 'good'} />
      <Text variant="small" weight="medium">
        {stopped === jobs.length ? `${stopped} stopped` : label}
      </Text>
    </Pressable>
  );
}

type Props = {
  input: TerminalInput;
  /** Both are absent for a real shell, which may be running a job at any time. */
  shell?: VirtualShell;
  status?: ShellStatus;
  onHistory: () => void;
  onJobs: () => void;
};

/** Above the keys: completions, history and jobs at a prompt, and the signal keys while a job runs. */
export function AssistStrip({ input, shell, status, onHistory, onJobs }: Props) {
  const isEditing = status !== undefined && status.mode !== 'running' && status.mode !== 'asking';
  const suggestions = useMemo(() => (status && shell?.suggestions()) ?? [], [shell, status]);
  return (
    <View className="flex-row gap-1 border-t border-border bg-ground p-1">
      {isEditing ? (
        <>
          <IconButton
            icon="history"
            label="History"
            className="h-auto min-h-11 border border-border"
            onPress={onHistory}
          />
          {status.mode === 'prompt' && status.jobs.length > 0 && (
            <JobsPill jobs={status.jobs} onPress={onJobs} />
          )}
          {status.mode === 'continuing' && (
            <Tile {...control('C')} meaning="start over" onPress={() => input.press(control('C').press)} />
          )}
          <ScrollView
            // A new word starts its list from the left.
            key={suggestions[0]?.label}
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1"
            className="flex-1"
          >
            {suggestions.map(({ label, meaning, apply }) => (
              <Tile
                key={label}
                {...{ label, meaning }}
                // A flag is chosen by its meaning. A name speaks for itself, and more of them should fit.
                className={meaning && !label.startsWith('-') ? 'max-w-32' : 'max-w-56'}
                onPress={() => {
                  apply();
                  input.noteEdit();
                }}
              />
            ))}
          </ScrollView>
        </>
      ) : (
        Object.entries(status?.mode === 'asking' ? WHILE_ASKING : WHILE_RUNNING).map(([letter, meaning]) => (
          <Tile
            key={letter}
            {...control(letter)}
            meaning={meaning}
            className="max-w-44 flex-1 items-center"
            onPress={() => input.press(control(letter).press)}
          />
        ))
      )}
    </View>
  );
}
