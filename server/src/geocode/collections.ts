export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Equivalent of `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) appendToGroup(groups, getKey(value), value);
  return groups;
}

/** Returns the first of `values` with the lowest cost, or undefined when there is none. */
export function findMinimum<Value>(
  values: Iterable<Value>,
  getCost: (value: Value) => number,
): Value | undefined {
  let minimum: Value | undefined;
  let minimumCost = Infinity;
  for (const value of values) {
    const cost = getCost(value);
    if (cost < minimumCost) {
      minimum = value;
      minimumCost = cost;
    }
  }
  return minimum;
}
