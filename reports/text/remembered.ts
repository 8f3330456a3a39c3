export const remembered = <Key, Value>(
  memo: Map<Key, Value>,
  key: Key,
  make: () => Value,
) => {
  let value = memo.get(key);
  if (value === undefined) {
    value = make();
    memo.set(key, value);
  }
  return value;
};
