import { useLocalSearchParams } from 'expo-router';

import { ComparisonTable } from '@/components/dictionary/ComparisonTable';
import { NotFound } from '@/components/frame/NotFound';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { comparisons } from '@/lib/dictionary/catalog';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function ComparisonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = comparisons().find((other) => other.id === id);
  if (!card) return <NotFound title="There is no such comparison" />;
  return (
    <Screen title={card.title}>
      <Page className="max-w-5xl">
        <ComparisonTable card={card} />
      </Page>
    </Screen>
  );
}
