import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FREE_TAB_LIMIT, PRO_TAB_LIMIT } from '@/lib/terminal/tabs';
import { useSettings } from '@/store/settings';

export function TabLimitSheet({ onClose }: { onClose: () => void }) {
  const isPro = useSettings((settings) => settings.proUnlocked);
  const buttons = (
    <>
      <Button kind="quiet" label={isPro ? 'OK' : 'Not now'} className="grow" onPress={onClose} />
      {!isPro && (
        <Button
          kind="primary"
          label="Get Pro"
          className="grow"
          onPress={() => {
            onClose();
            router.navigate('/pro');
          }}
        />
      )}
    </>
  );
  return (
    <Sheet title="Tab limit reached" footer={buttons} onClose={onClose}>
      <Text>
        {isPro
          ? `${PRO_TAB_LIMIT} tabs is the most that can be open. Long press a tab to close it.`
          : `The free app opens ${FREE_TAB_LIMIT} tabs. Long press one to close it, or get Pro for ${PRO_TAB_LIMIT}.`}
      </Text>
    </Sheet>
  );
}
