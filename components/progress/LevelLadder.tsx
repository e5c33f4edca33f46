import { router } from 'expo-router';
import { View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/calendar/wording';
import { LEVEL_THRESHOLDS, levelFor, LEVELS } from '@/lib/progress/levels';
import { masteredAmong } from '@/lib/progress/paths';
import { commandsOfLevel } from '@/lib/quiz/practice';
import { withCommas } from '@/lib/wording';
import { useProgress } from '@/store/progress';

export function LevelLadder({ xp }: { xp: number }) {
  const { cards, levelDates } = useProgress();
  return (
    <View>
      {LEVELS.map((level, rung) => {
        const isReached = xp >= LEVEL_THRESHOLDS[level];
        const isCurrent = level === levelFor(xp);
        const commands = commandsOfLevel(level);
        const date = levelDates[level];
        const reached = date ? `Reached ${formatDate(date)}` : 'Where everyone starts';
        return (
          <View key={level}>
            {rung > 0 && <View className={cn('ml-6 h-3 w-0.5', isReached ? 'bg-accent' : 'bg-border')} />}
            <Panel
              className={cn('flex-row items-center gap-3', isCurrent && 'border-accent')}
              onPress={() => router.navigate({ pathname: '/levels/[level]', params: { level } })}
            >
              <Icon
                name={
                  isCurrent ? 'radio-button-checked' : isReached ? 'check-circle' : 'radio-button-unchecked'
                }
                tone={isReached ? 'accent' : 'muted'}
                size={24}
              />
              <View className="flex-1">
                <View className="flex-row flex-wrap items-baseline gap-x-3">
                  <Text variant="heading">{level}</Text>
                  <Text variant="small" tone="muted">
                    {withCommas(LEVEL_THRESHOLDS[level])} XP
                  </Text>
                </View>
                <Text variant="small" tone={isReached ? 'accent' : 'muted'}>
                  {isReached ? reached : `${withCommas(LEVEL_THRESHOLDS[level] - xp)} XP to go`}
                </Text>
                <Text variant="small" tone="muted">
                  {masteredAmong(commands, cards)} of {commands.length} mastered
                </Text>
              </View>
              <Icon name="chevron-right" />
            </Panel>
          </View>
        );
      })}
    </View>
  );
}
