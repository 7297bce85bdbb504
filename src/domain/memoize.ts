type Cache<Key, Value> = {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
};

function memoize<Key, Value>(
  cache: Cache<Key, Value>,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/**
 * Caches one result for each immutable object, for as long as the object lives. A save replaces
 * only its own month's array, so the results for all other months stay cached.
 */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(new WeakMap<Key, Value>(), compute);
}

/** Caches one result for each distinct string, for as long as the returned function lives. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text: string) => Value {
  return memoize(new Map<string, Value>(), compute);
}
