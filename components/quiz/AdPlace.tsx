import { useEffect, useState } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { type AdState, adSlot } from '@/platform/ads';
import { useSettings } from '@/store/settings';

/** Takes no room unless an ad is ready. Pro never asks for one. */
export function AdPlace() {
  const isPro = useSettings((settings) => settings.proUnlocked);
  const [ad, setAd] = useState<AdState>({ state: 'unavailable' });
  useEffect(() => {
    if (!isPro) adSlot.load().then(setAd, () => {});
  }, [isPro]);
  if (isPro || ad.state !== 'ready') return null;
  return (
    <Panel>
      <Text variant="label" tone="muted">
        Advertisement
      </Text>
      <Text>{ad.text}</Text>
    </Panel>
  );
}
