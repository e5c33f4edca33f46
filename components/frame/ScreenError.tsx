import { type ErrorBoundaryProps, router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

/** Every route exports this as its ErrorBoundary, so a fault stays inside one screen. */
export function ScreenError({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen title="Something went wrong">
      <Page>
        <EmptyState
          icon="error-outline"
          title="This screen stopped working"
          detail="Your saved progress is not affected."
        >
          <Button kind="primary" label="Try again" onPress={retry} />
          <Button kind="quiet" label="Go to Learn" onPress={() => router.dismissTo('/')} />
          <Text variant="small" tone="muted" className="text-center" selectable>
            {error.message}
          </Text>
        </EmptyState>
      </Page>
    </Screen>
  );
}
