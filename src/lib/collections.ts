export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function groupBy<T, Key>(values: readonly T[], getKey: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const group = groups.get(getKey(value)) ?? [];
    group.push(value);
    groups.set(getKey(value), group);
  }
  return groups;
}

/** Returns `sortedValues` with `newValues` added in order, by binary search. */
export function insertSorted<T>(
  sortedValues: readonly T[],
  newValues: readonly T[],
  compare: (first: T, second: T) => number,
): T[] {
  const result = [...sortedValues];
  for (const value of newValues) {
    let low = 0;
    let high = result.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(result[middle] as T, value) <= 0) low = middle + 1;
      else high = middle;
    }
    result.splice(low, 0, value);
  }
  return result;
}

export function splitIntoChunks<T>(values: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Compares JSON values whose objects list their keys in the same order. */
export function isEqualValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the properties of `next` that differ from `previous`. An edit carries only these. */
export function pickChangedFields<T extends object>(previous: T, next: T): Partial<T> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => !isEqualValue(previous[key as keyof T], value),
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}
