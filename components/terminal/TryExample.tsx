import { router } from 'expo-router';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { offerExample } from '@/store/tabs';

import { TabLimitSheet } from './TabLimitSheet';

/** Types a command at an idle virtual prompt and shows it there, without running it. */
export function TryExample({ code }: { code: string }) {
  const [isAtLimit, setAtLimit] = useState(false);

  async function tryIt() {
    if (!(await offerExample(code))) setAtLimit(true);
    else if (router.canDismiss()) router.dismissTo('/terminal');
    else router.navigate('/terminal');
  }

  return (
    <>
      <Chip icon="terminal" label="Try in virtual shell" onPress={tryIt} />
      {isAtLimit && <TabLimitSheet onClose={() => setAtLimit(false)} />}
    </>
  );
}
