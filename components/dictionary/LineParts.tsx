import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Token } from '@/lib/appearance/themes';
import type { LinePart } from '@/lib/command-line/explain';

import { openCommand } from './links';

const TONES: Record<LinePart['kind'], Token> = {
  command: 'accent',
  subcommand: 'accent',
  keyword: 'accent',
  flag: 'flag',
  value: 'string',
  operand: 'text',
  assignment: 'variable',
  pipe: 'operator',
  redirection: 'operator',
  operator: 'operator',
  comment: 'muted',
};

const LINE = 'flex-row items-center gap-2 px-3 py-2';

function Part({ part: { text, kind, meaning, commandId } }: { part: LinePart }) {
  const content = (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text tone={TONES[kind]} weight="bold" className="shrink">
          {text}
        </Text>
        <Text variant="small" tone="muted">
          {kind}
        </Text>
      </View>
      <Text variant="small" tone={meaning === null ? 'warn' : 'text'}>
        {meaning ?? 'Unknown: not in the dictionary'}
      </Text>
    </View>
  );
  if (kind !== 'command' || commandId === null) return <View className={LINE}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => openCommand(commandId)} className={`${LINE} active:bg-tint`}>
      {content}
      <Icon name="chevron-right" />
    </Pressable>
  );
}

/** A command line, part by part. */
export function LineParts({ parts }: { parts: LinePart[] }) {
  return (
    <RowGroup>
      {parts.map((part, index) => (
        <Part key={index} part={part} />
      ))}
    </RowGroup>
  );
}
