import { View } from 'react-native';

import { openCommand } from '@/components/dictionary/links';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Coach } from '@/hooks/terminal/use-coach';
import { DRILLS } from '@/lib/terminal/coaching/drills';
import type { NoteAction } from '@/lib/terminal/coaching/notes';

import { NoteLine, Strip } from './NoteLine';

type Props = { coach: Coach; onRun: (command: string) => void; onReset: () => void; onDrills?: () => void };

/** The drill in progress, or else the latest note. */
export function CoachLine({ coach, onRun, onReset, onDrills }: Props) {
  const { drill, note } = coach;
  if (drill && !note?.isWarning) {
    const { title, steps, lesson } = DRILLS[drill.id];
    const step = steps[drill.step];
    const tone = step ? 'accent' : 'good';
    return (
      <Strip tone={tone}>
        <View className="flex-1">
          <Text variant="label" tone={tone}>
            {step ? `${title}: step ${drill.step + 1} of ${steps.length}` : `${title}: done`}
          </Text>
          <Text variant="small">{step?.instruction ?? lesson}</Text>
        </View>
        <IconButton icon="close" label="End the drill" onPress={coach.endDrill} />
      </Strip>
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
    <NoteLine
      key={text}
      {...{ text, isWarning }}
      action={action && { label: action.label, onPress: () => act(action) }}
      onDismiss={coach.dismissNote}
    />
  );
}
