import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TerminalPane } from '@/components/terminal/TerminalPane';
import { Chip } from '@/components/ui/Chip';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/use-breakpoints';
import { useScenarioTerminal } from '@/hooks/weekly/use-scenario-terminal';
import { isRun, type Scenario } from '@/lib/weekly/types';
import { paragraphsOf } from '@/lib/weekly/wording';

import { LinePicker } from './LinePicker';
import { Sentence } from './Prose';

const PANES = ['Task', 'Terminal'] as const;
type Pane = (typeof PANES)[number];
type Props = { scenario: Scenario; children: ReactNode };

function PaneTabs({ pane, onChange }: { pane: Pane; onChange: (pane: Pane) => void }) {
  return (
    <View role="tablist" className="flex-row">
      {PANES.map((name) => (
        <Pressable
          key={name}
          role="tab"
          aria-selected={name === pane}
          onPress={() => onChange(name)}
          className={cn(
            'min-h-[52px] justify-center border-b-2 px-4 active:bg-tint',
            name === pane ? 'border-accent' : 'border-transparent',
          )}
        >
          <Text weight={name === pane ? 'bold' : 'regular'} tone={name === pane ? 'accent' : 'muted'}>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Keeps what to do in sight above a phone's terminal. */
function Reminder({ task }: { task: string }) {
  const [isWhole, setIsWhole] = useState(false);
  const paragraphs = paragraphsOf(task);
  return (
    <Pressable
      role="button"
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
      className="min-h-11 flex-row items-center gap-2 border-b border-border bg-panel py-1 pl-4 pr-3 active:bg-tint"
    >
      <Sentence
        text={paragraphs.slice(paragraphs.length > 1 ? 1 : 0).join('\n')}
        variant="small"
        numberOfLines={isWhole ? undefined : 2}
        className="flex-1"
      />
      <Icon name={isWhole ? 'expand-less' : 'expand-more'} />
    </Pressable>
  );
}

function WithTerminal({ scenario, children }: Props) {
  const { hasTwoPanes } = useBreakpoints();
  const { terminal, reset, history } = useScenarioTerminal(scenario.id);
  const [pane, setPane] = useState<Pane>('Task');
  const [sheet, setSheet] = useState<'pick' | 'reset'>();
  const showsTerminal = hasTwoPanes || pane === 'Terminal';
  // A phone's keyboard leaves the terminal only a few rows, so the header makes way.
  const isCramped = useKeyboardState(({ isVisible }) => isVisible) && showsTerminal && !hasTwoPanes;
  const closeSheet = () => setSheet(undefined);
  const pick = <Chip icon="playlist-add-check" label="Use as answer" onPress={() => setSheet('pick')} />;
  const actions = showsTerminal && (
    <>
      {hasTwoPanes && pick}
      <IconButton icon="restart-alt" label="Reset the machine" onPress={() => setSheet('reset')} />
    </>
  );

  return (
    <Screen title={isCramped ? undefined : scenario.title} actions={actions}>
      {!hasTwoPanes && (
        <View className="flex-row flex-wrap items-center justify-between border-b border-border pr-2">
          <PaneTabs pane={pane} onChange={setPane} />
          {showsTerminal && pick}
        </View>
      )}
      <View className="flex-1 flex-row">
        <View className={hasTwoPanes || pane === 'Task' ? 'flex-[4]' : 'hidden'}>{children}</View>
        {showsTerminal && terminal && (
          <View className={cn('flex-[5]', hasTwoPanes && 'border-l border-border')}>
            {!hasTwoPanes && <Reminder task={scenario.task} />}
            <TerminalPane terminal={terminal} onReset={reset} wantsFocus={!hasTwoPanes && !sheet} />
          </View>
        )}
      </View>
      {sheet === 'pick' && (
        <LinePicker
          id={scenario.id}
          history={history}
          onPicked={() => setPane('Task')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reset' && (
        <ConfirmSheet
          title="Reset the machine?"
          message="Its files and processes go back to how they started. Your answer and your history stay."
          confirmLabel="Reset"
          onConfirm={reset}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

/** The screen around a task form: with the scenario's own terminal, if it has a machine. */
export function Workbench({ scenario, children }: Props) {
  if (!isRun(scenario)) return <Screen title={scenario.title}>{children}</Screen>;
  return <WithTerminal scenario={scenario}>{children}</WithTerminal>;
}
