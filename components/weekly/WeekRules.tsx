import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const RULES: [IconName, string][] = [
  [
    'event',
    'Three scenarios open each Monday, worth 3, 5 and 8 marks. You can change your answers until Saturday ends.',
  ],
  [
    'terminal',
    'Most come with a machine of their own. Explore it freely: only the answer that you submit counts.',
  ],
  [
    'rule',
    'Any command that does the job is right. It also runs on hidden copies with other data, and fails if it harms other files.',
  ],
  ['lightbulb-outline', 'Each hint costs 1 mark, but a right answer always earns at least 1.'],
  ['flag', 'On Sunday you get the verdicts, the solutions and 1 XP for each mark.'],
];

export function WeekRules() {
  return RULES.map(([icon, rule]) => (
    <View key={icon} className="flex-row gap-3">
      <Icon name={icon} tone="accent" />
      <Text className="flex-1">{rule}</Text>
    </View>
  ));
}
