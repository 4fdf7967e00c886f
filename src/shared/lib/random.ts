/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

export function shuffleItems<T>(items: readonly T[], random: Random): T[] {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}

export function pickWeighted<T>(
  items: readonly T[],
  getWeight: (item: T) => number,
  random: Random,
): T | undefined {
  let threshold = random() * items.reduce((sum, item) => sum + getWeight(item), 0);
  return items.find(item => {
    threshold -= getWeight(item);
    return threshold < 0;
  });
}
