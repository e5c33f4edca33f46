import { useLocalSearchParams } from 'expo-router';

import { ScenarioScreen } from '@/components/weekly/ScenarioScreen';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function PracticeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScenarioScreen id={id} wantsPractice />;
}
