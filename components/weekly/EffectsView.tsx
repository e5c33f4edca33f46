import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Token } from '@/lib/appearance/themes';
import type { Change, Effects } from '@/lib/weekly/grading/effects';
import { counted } from '@/lib/wording';

const VERB_TONES: Record<string, Token> = { created: 'good', started: 'good', deleted: 'bad', ended: 'bad' };

/** Lines keep their columns, and scroll sideways where they are too long. */
function Output({ label, text, tone }: { label: string; text: string; tone?: Token }) {
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <ScrollView horizontal tabIndex={0} className="grow-0 rounded border border-border bg-well">
        <Text variant="small" tone={tone} selectable className="px-3 py-2">
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

function ChangeLine({ change: { verb, subject, detail } }: { change: Change }) {
  return (
    <View>
      <Text variant="small">
        <Text variant="small" weight="bold" tone={VERB_TONES[verb] ?? 'warn'}>
          {verb}
        </Text>
        {` ${subject}`}
      </Text>
      {detail !== '' && (
        <Text variant="small" tone="muted" className="pl-4">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** What a command printed and changed. */
export function EffectsView({ effects }: { effects: Effects }) {
  const { printed, errors, stopped, changes, unlistedChanges } = effects;
  const absent = [printed === '' && 'printed nothing', changes.length === 0 && 'changed nothing'].filter(
    Boolean,
  );
  return (
    <View className="gap-2">
      {stopped && <Notice kind="warning" text={stopped} />}
      {printed !== '' && <Output label="Printed" text={printed} />}
      {errors !== '' && <Output label="Errors" text={errors} tone="bad" />}
      {changes.length > 0 && (
        <View className="gap-1">
          <Text variant="small" tone="muted">
            Changes
          </Text>
          <View className="gap-1 rounded border border-border bg-well px-3 py-2">
            {changes.map((change, at) => (
              <ChangeLine key={at} change={change} />
            ))}
            {unlistedChanges > 0 && (
              <Text variant="small" tone="muted">{`… ${counted(unlistedChanges, 'more change')}`}</Text>
            )}
          </View>
        </View>
      )}
      {absent.length > 0 && <Text variant="small" tone="muted">{`It ${absent.join(' and ')}.`}</Text>}
    </View>
  );
}
