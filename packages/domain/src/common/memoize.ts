export function memoizeByObject<Key extends object, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}
