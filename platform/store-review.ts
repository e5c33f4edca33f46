import { isAvailableAsync, requestReview } from 'expo-store-review';

/** The store decides whether its prompt really shows, and a refusal is nothing to tell the user about. */
export async function askForStoreReview() {
  try {
    if (await isAvailableAsync()) await requestReview();
  } catch {}
}
