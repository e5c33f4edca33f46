/** Does the work once for each key. Further arguments must be the same whenever the key is. */
export function remembered<Key, Rest extends unknown[], Value>(work: (key: Key, ...rest: Rest) => Value) {
  const results = new Map<Key, Value>();
  return (key: Key, ...rest: Rest): Value => {
    if (!results.has(key)) results.set(key, work(key, ...rest));
    return results.get(key) as Value;
  };
}
