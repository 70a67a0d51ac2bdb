export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach((item) => itemsById.set(item.id, item));
  return itemsById;
}

/** Returns `values` without `value` if it is present, otherwise with `value` appended. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
