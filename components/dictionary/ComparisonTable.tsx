import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ComparisonCard } from '@/lib/dictionary/types';

import { CommandChips } from './CommandChips';
import { openCommand } from './links';

/** Narrower than this, a column of monospaced prose breaks after nearly every word. */
const LEAST_COLUMN_WIDTH = 160;

function InColumns({ card: { commandIds, rows } }: { card: ComparisonCard }) {
  return (
    <RowGroup>
      <View className="flex-row gap-3 p-3">
        {commandIds.map((id) => (
          <View key={id} className="flex-1">
            <Chip label={id} onPress={() => openCommand(id)} />
          </View>
        ))}
      </View>
      {rows.map(({ aspect, values }) => (
        <Section key={aspect} title={aspect} className="p-3">
          <View className="flex-row gap-3">
            {values.map((value, index) => (
              <Text key={index} variant="small" className="flex-1">
                {value}
              </Text>
            ))}
          </View>
        </Section>
      ))}
    </RowGroup>
  );
}

function ByAspect({ card: { commandIds, rows } }: { card: ComparisonCard }) {
  return (
    <>
      <CommandChips ids={commandIds} onOpen={openCommand} />
      {rows.map(({ aspect, values }) => (
        <Section key={aspect} title={aspect}>
          <RowGroup>
            {values.map((value, index) => (
              <View key={index} className="px-3 py-2">
                <Text tone="accent" weight="bold">
                  {commandIds[index]}
                </Text>
                <Text variant="small">{value}</Text>
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function ComparisonTable({ card }: { card: ComparisonCard }) {
  const { width, fontScale } = useWindowDimensions();
  const fits = (width - 32) / card.commandIds.length >= LEAST_COLUMN_WIDTH * fontScale;
  return fits ? <InColumns card={card} /> : <ByAspect card={card} />;
}
