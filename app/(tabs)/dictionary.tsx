import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { CommandList } from '@/components/dictionary/CommandList';
import { DetailPane } from '@/components/dictionary/DetailPane';
import { openCommand } from '@/components/dictionary/links';
import { Screen } from '@/components/ui/Screen';
import { useBreakpoints } from '@/hooks/use-breakpoints';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function DictionaryScreen() {
  const { hasTwoPanes, isShort } = useBreakpoints();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function select(id: string) {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  return (
    <Screen title={isShort ? undefined : 'Dictionary'}>
      <View className="flex-1 flex-row">
        <View className={hasTwoPanes ? 'w-2/5 min-w-72 max-w-md border-r border-border' : 'flex-1'}>
          <CommandList
            selectedId={hasTwoPanes ? selectedId : null}
            onOpen={hasTwoPanes ? select : openCommand}
          />
        </View>
        {hasTwoPanes && <DetailPane commandId={selectedId} onOpen={setSelectedId} />}
      </View>
    </Screen>
  );
}
