/** Time as the terminal sees it, so that tests can supply their own. */
export type Clock = {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Like setTimeout. Returns a function that cancels. */
  schedule(task: () => void, delayMs: number): () => void;
};
