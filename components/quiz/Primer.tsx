import { Fragment } from 'react';

import { openCommand } from '@/components/dictionary/links';
import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/Code';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { findCommand } from '@/lib/dictionary/catalog';

const EXAMPLES_A_COMMAND = 2;

/** Shows the commands that practice is about to ask for the first time. */
export function Primer({ commandIds, onStart }: { commandIds: string[]; onStart: () => void }) {
  const commands = commandIds.flatMap((id) => findCommand(id) ?? []);
  return (
    <Screen
      title="New to you"
      footer={<Button kind="primary" className="grow" label="Start the questions" onPress={onStart} />}
    >
      <Page className="gap-3">
        {commands.map(({ id, name, description, examples }) => (
          <Panel key={id}>
            <Text role="heading" variant="title" tone="accent">
              {name}
            </Text>
            <Text>{description}</Text>
            {examples.slice(0, EXAMPLES_A_COMMAND).map(({ code, explain }) => (
              <Fragment key={code}>
                <Text variant="small" tone="muted">
                  {explain}
                </Text>
                <CodeBlock code={code} />
              </Fragment>
            ))}
            <Button
              kind="quiet"
              icon="menu-book"
              label={`Read about ${name}`}
              onPress={() => openCommand(id)}
            />
          </Panel>
        ))}
      </Page>
    </Screen>
  );
}
