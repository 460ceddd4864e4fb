/** Caches the result of `computeResult` for as long as both of its arguments are reachable. */
export const memoizeByIdentity = <First extends object, Second extends object, Result>(
  computeResult: (first: First, second: Second) => Result,
): ((first: First, second: Second) => Result) => {
  const cache = new WeakMap<First, WeakMap<Second, Result>>();
  return (first, second) => {
    let results = cache.get(first);
    if (!results) {
      results = new WeakMap();
      cache.set(first, results);
    }
    let result = results.get(second);
    if (result === undefined) {
      result = computeResult(first, second);
      results.set(second, result);
    }
    return result;
  };
};
