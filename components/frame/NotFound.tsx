import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';

export function NotFound({ title = 'There is no such page' }: { title?: string }) {
  return (
    <Screen title="Not found">
      <Page>
        <EmptyState
          icon="search-off"
          title={title}
          detail="The link may be mistyped, or meant for another version of the app."
        >
          <Button
            kind="primary"
            label="Search the dictionary"
            onPress={() => router.dismissTo('/dictionary')}
          />
        </EmptyState>
      </Page>
    </Screen>
  );
}
