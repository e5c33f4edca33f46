import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { Sentence } from './Prose';

export function Hints({ hints, used, onNext }: { hints: string[]; used: number; onNext: () => void }) {
  return (
    <Section title="Hints" aside={`${used} of ${hints.length} used`}>
      <View aria-live="polite" className="gap-2">
        {hints.slice(0, used).map((hint, at) => (
          <Panel key={at} className="flex-row gap-3">
            <Text weight="bold" tone="warn">
              {at + 1}
            </Text>
            <Sentence text={hint} className="flex-1" />
          </Panel>
        ))}
      </View>
      {used < hints.length && (
        <Button kind="quiet" icon="lightbulb-outline" label="Show next hint" onPress={onNext} />
      )}
    </Section>
  );
}
