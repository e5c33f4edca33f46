/** The place of the first item that does not sort before `wanted`. */
export function firstFrom<T extends string | number | bigint>(sorted: T[], wanted: T): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}
