/** Caches the result of `computeResult` for as long as its argument is reachable. */
export const memoizeWeakly = <Key extends object, Result extends object>(
  computeResult: (key: Key) => Result,
): ((key: Key) => Result) => {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult) return cachedResult;
    const result = computeResult(key);
    cache.set(key, result);
    return result;
  };
};
