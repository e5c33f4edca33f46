import { View } from 'react-native';

import { Disclosure } from '@/components/ui/Disclosure';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Flag, Subcommand } from '@/lib/dictionary/types';

/** An optional value, or one after `if=`, is written against its flag. */
function valueAfter({ flag, value }: Flag): string {
  if (!value) return '';
  if (value.startsWith('[')) return /(^|\s)--\S+$/.test(flag) ? `[=${value.slice(1)}` : value;
  return flag.endsWith('=') ? value : ` ${value}`;
}

function FlagLine({ flag }: { flag: Flag }) {
  return (
    <View className="px-3 py-2">
      <Text tone="flag" weight="bold" selectable>
        {flag.flag}
        <Text tone="muted">{valueAfter(flag)}</Text>
      </Text>
      <Text variant="small">{flag.meaning}</Text>
    </View>
  );
}

export function FlagTable({ flags }: { flags: Flag[] }) {
  return (
    <RowGroup>
      {flags.map((flag, index) => (
        <FlagLine key={index} flag={flag} />
      ))}
    </RowGroup>
  );
}

function SubcommandLine({ subcommand: { name, meaning, flags } }: { subcommand: Subcommand }) {
  const heading = (
    <View className="flex-1">
      <Text tone="accent" weight="bold">
        {name}
      </Text>
      <Text variant="small">{meaning}</Text>
    </View>
  );
  if (flags.length === 0) return <View className="flex-row px-3 py-2">{heading}</View>;
  return (
    <Disclosure heading={heading}>
      <View className="mb-2 ml-3 border-l border-border">
        {flags.map((flag, index) => (
          <FlagLine key={index} flag={flag} />
        ))}
      </View>
    </Disclosure>
  );
}

export function SubcommandTable({ subcommands }: { subcommands: Subcommand[] }) {
  return (
    <RowGroup>
      {subcommands.map((subcommand) => (
        <SubcommandLine key={subcommand.name} subcommand={subcommand} />
      ))}
    </RowGroup>
  );
}
