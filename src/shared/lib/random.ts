/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

export function shuffleItems<T>(items: readonly T[], random: Random): T[] {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}
