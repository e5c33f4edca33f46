import { useState } from 'react';

import { type Billing, type PurchaseOutcome } from '@/platform/billing';
import { changeSettings } from '@/store/settings';

const MESSAGES: Record<PurchaseOutcome | 'restored' | 'nothingToRestore' | 'failed', string> = {
  purchased: 'Pro is unlocked.',
  restored: 'Your purchase is restored.',
  cancelled: 'The purchase was cancelled. Nothing changed.',
  refused: 'The store refused the purchase. Nothing changed, and you can try again.',
  nothingToRestore: 'The store has no earlier purchase for this device.',
  failed: 'The store did not answer. Nothing changed, and you can try again.',
};

export function usePro(billing: Billing) {
  const [message, setMessage] = useState<string | null>(null);

  async function run(ask: () => Promise<keyof typeof MESSAGES>) {
    try {
      const outcome = await ask();
      if (await billing.isPro()) changeSettings({ proUnlocked: true });
      setMessage(MESSAGES[outcome]);
    } catch {
      setMessage(MESSAGES.failed);
    }
  }

  return {
    message,
    purchase: () => run(billing.purchasePro),
    restore: () => run(async () => ((await billing.restore()) ? 'restored' : 'nothingToRestore')),
  };
}
