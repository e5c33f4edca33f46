import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openCommand } from '@/components/dictionary/links';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Coach } from '@/hooks/terminal/use-coach';
import type { Token } from '@/lib/appearance/themes';
import { DRILLS } from '@/lib/terminal/coaching/drills';
import type { NoteAction } from '@/lib/terminal/coaching/notes';

/** Any larger, and a note takes the whole pane on a small phone. */
const MOST_TEXT_SCALE = 1.3;

type LineProps = { icon: IconName; tone: Token; heading?: string; text: string; children?: ReactNode };

export function Line({ icon, tone, heading, text, children }: LineProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 border-t border-border bg-panel py-1 pl-3 pr-1">
      <Icon name={icon} tone={tone} size={18} />
      <View role="status" aria-live="polite" className="flex-1">
        {heading !== undefined && (
          <Text variant="label" tone={tone} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {heading}
          </Text>
        )}
        <Text variant="small" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {text}
        </Text>
      </View>
      <View className="flex-row">{children}</View>
    </View>
  );
}

type Props = { coach: Coach; onRun: (command: string) => void; onReset: () => void; onDrills?: () => void };

/** The drill in progress, or else the latest note. */
export function CoachLine({ coach, onRun, onReset, onDrills }: Props) {
  const { drill, note } = coach;
  if (drill && !note?.isWarning) {
    const { title, steps, lesson } = DRILLS[drill.id];
    const step = steps[drill.step];
    return (
      <Line
        icon={step ? 'fitness-center' : 'check-circle'}
        tone={step ? 'accent' : 'good'}
        heading={step ? `${title}: step ${drill.step + 1} of ${steps.length}` : `${title}: done`}
        text={step?.instruction ?? lesson}
      >
        <IconButton icon="close" label="End the drill" onPress={coach.endDrill} />
      </Line>
    );
  }
  if (!note) return null;

  function act(action: NoteAction) {
    coach.dismissNote();
    if (action.kind === 'open-entry') openCommand(action.commandId);
    else if (action.kind === 'run') onRun(action.command);
    else if (action.kind === 'reset') onReset();
    else onDrills?.();
  }
  const { action, isWarning, text } = note;
  return (
    <Line
      icon={isWarning ? 'warning-amber' : 'info-outline'}
      tone={isWarning ? 'warn' : 'accent'}
      text={text}
    >
      {action && <Chip label={action.label} onPress={() => act(action)} />}
      <IconButton icon="close" label="Dismiss" onPress={coach.dismissNote} />
    </Line>
  );
}
