import { useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';

import { beginQuiz } from '@/components/quiz/begin';
import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/Code';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StateTag } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import { comparisonsWith } from '@/lib/dictionary/catalog';
import { categoryName } from '@/lib/dictionary/categories';
import type { Command } from '@/lib/dictionary/types';
import { isMastered } from '@/lib/progress/mastery';
import { useProgress } from '@/store/progress';
import { noteLookUp } from '@/store/shelf';

import { CommandChips } from './CommandChips';
import { ExampleCard } from './ExampleCard';
import { FlagTable, SubcommandTable } from './FlagTable';
import { openComparison } from './links';

type Props = { command: Command; onOpen: (id: string) => void };

function Usage({ command, onOpen }: Props) {
  const { id, checkedAgainst } = command;
  const cards = comparisonsWith(id);
  return (
    <>
      <Section title="Examples" aside="Tap one to copy it">
        {command.examples.map((example) => (
          <ExampleCard key={example.code} example={example} />
        ))}
      </Section>
      <Section title="Tips">
        {command.tips.map((tip) => (
          <Panel key={tip} className="flex-row">
            <Icon name="lightbulb-outline" tone="warn" />
            <Text className="flex-1" selectable>
              {tip}
            </Text>
          </Panel>
        ))}
      </Section>
      <Button
        kind="primary"
        icon="school"
        label={`Quiz me on ${command.name}`}
        onPress={() => beginQuiz({ kind: 'command', commandId: id })}
      />
      {cards.length > 0 && (
        <Section title="Compare">
          <RowGroup>
            {cards.map((card) => (
              <Row
                key={card.id}
                title={card.title}
                detail={card.commandIds.join(' · ')}
                onPress={() => openComparison(card.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Related">
        <CommandChips ids={command.relatedIds} onOpen={onOpen} />
      </Section>
      <Text variant="small" tone="muted">
        Model-written.{' '}
        {checkedAgainst
          ? `Flags checked against ${checkedAgainst}.`
          : 'Unchecked: its flags were not compared with a manual.'}
      </Text>
    </>
  );
}

export function CommandDetail({ command, onOpen }: Props) {
  const { id, aliases, flags, subcommands, successorId } = command;
  const hasMastered = useProgress((progress) => isMastered(progress.cards, id));
  // The examples take the longest to draw and start below the fold, so they follow the first paint.
  const isWhole = useDeferredValue(true, false);
  useEffect(() => noteLookUp(id), [id]);

  return (
    <Page>
      <View className="gap-2">
        <Text variant="heading">{command.summary}</Text>
        <View className="flex-row flex-wrap gap-2">
          <StateTag label={categoryName(command.categoryId)} />
          <StateTag label={command.level} tone="accent" />
          {hasMastered && <StateTag label="Mastered" tone="good" />}
        </View>
        {aliases.length > 0 && (
          <Text variant="small" tone="muted">
            Also called {aliases.join(', ')}
          </Text>
        )}
      </View>
      {successorId && (
        <Notice kind="warning" text={`${command.name} is outdated. Prefer ${successorId} for new work.`}>
          <CommandChips ids={[successorId]} onOpen={onOpen} />
        </Notice>
      )}
      <Section title="Syntax">
        <CodeBlock code={command.syntax} />
        <Text selectable>{command.description}</Text>
      </Section>
      {subcommands.length > 0 && (
        <Section title="Subcommands">
          <SubcommandTable subcommands={subcommands} />
        </Section>
      )}
      {flags.length > 0 && (
        <Section title="Flags">
          <FlagTable flags={flags} />
        </Section>
      )}
      {isWhole && <Usage command={command} onOpen={onOpen} />}
    </Page>
  );
}
