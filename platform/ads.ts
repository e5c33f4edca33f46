export type AdState = { state: 'ready'; text: string } | { state: 'unavailable' };

export type AdSlot = { load: () => Promise<AdState> };

/** The local stand-in. There is no ad provider, so no ad is ever ready. */
export const adSlot: AdSlot = { load: async () => ({ state: 'unavailable' }) };
