/** Adds or removes `item`. The result is sorted, so equal selections compare equal. */
export function toggleItem<T extends string | number>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item].sort();
}
