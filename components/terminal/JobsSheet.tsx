import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { StateTag } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import type { JobSummary } from '@/lib/terminal/virtual-shell';

type Props = { jobs: JobSummary[]; onRun: (command: string) => void; onClose: () => void };

/** Each button types the command that it names, so the habit carries over to a real shell. */
export function JobsSheet({ jobs, onRun, onClose }: Props) {
  return (
    <Sheet title="Jobs" onClose={onClose}>
      {jobs.map(({ id, command, isStopped }) => (
        <Panel key={id}>
          <StateTag
            label={`[${id}] ${isStopped ? 'Stopped' : 'Running'}`}
            tone={isStopped ? 'warn' : 'good'}
          />
          <Code code={command} numberOfLines={3} />
          <View className="flex-row flex-wrap gap-2">
            {(isStopped ? ['fg', 'bg', 'kill'] : ['fg', 'kill']).map((verb) => (
              <Button
                key={verb}
                label={`${verb} %${id}`}
                kind={verb === 'kill' ? 'danger' : 'outline'}
                className="grow px-2"
                onPress={() => {
                  onClose();
                  onRun(`${verb} %${id}`);
                }}
              />
            ))}
          </View>
        </Panel>
      ))}
      <Text variant="small" tone="muted">
        {jobs.length === 0
          ? 'Every job has ended.'
          : 'fg brings a job to the front, bg resumes it behind the prompt, and kill ends it.'}
      </Text>
    </Sheet>
  );
}
