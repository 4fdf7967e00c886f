/** Returns the distinct items of `items` that `excludedItems` lacks. */
export function subtractList(items: string[], excludedItems: string[]): string[] {
  return [...new Set(items)].filter(item => !excludedItems.includes(item));
}
