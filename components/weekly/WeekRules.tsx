import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const RULES = [
  'Three scenarios open each Monday, worth 3, 5 and 8 marks. You can change your answers until Saturday ends.',
  'Most come with a machine of their own. Explore it in the terminal: only the answer that you submit counts.',
  'An answer is judged by what it does, so any right command earns the marks. It also runs on hidden copies with other data, and fails if it harms other files.',
  'Each hint costs 1 mark, but a right answer always earns at least 1.',
  'On Sunday you get the verdicts, the solutions and 1 XP for each mark.',
];

export function WeekRules({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="How weekly tasks work" onClose={onClose}>
      {RULES.map((rule) => (
        <Text key={rule}>{rule}</Text>
      ))}
    </Sheet>
  );
}
