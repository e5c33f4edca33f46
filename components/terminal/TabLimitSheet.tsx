import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FREE_TAB_LIMIT, PRO_TAB_LIMIT } from '@/lib/terminal/tabs';
import { useSettings } from '@/store/settings';

export function TabLimitSheet({ onClose }: { onClose: () => void }) {
  const isPro = useSettings((settings) => settings.proUnlocked);
  return (
    <Sheet title="Tab limit reached" onClose={onClose}>
      <Text>
        {isPro
          ? `${PRO_TAB_LIMIT} tabs is the most that can be open. Long press a tab to close it.`
          : `The free app opens ${FREE_TAB_LIMIT} tabs. Long press one to close it, or get Pro for ${PRO_TAB_LIMIT}.`}
      </Text>
      {!isPro && (
        <Button
          kind="primary"
          label="Get Pro"
          onPress={() => {
            onClose();
            router.navigate('/pro');
          }}
        />
      )}
      <Button kind="quiet" label={isPro ? 'OK' : 'Not now'} onPress={onClose} />
    </Sheet>
  );
}
