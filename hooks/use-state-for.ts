import { useState } from 'react';

/** State that starts afresh with each new `owner`, as a `key` would make it, but with no views to rebuild. */
export function useStateFor<T>(owner: unknown, initial?: () => T | undefined) {
  const [state, setState] = useState<T | undefined>(initial);
  const [lastOwner, setOwner] = useState(owner);
  if (owner !== lastOwner) {
    setOwner(owner);
    setState(initial?.());
  }
  return [state, setState] as const;
}
