/** Each distinct line once, newest first, that holds every word of the query in any letter case. */
export function searchHistory(lines: readonly string[], query: string): string[] {
  const words = query.toLowerCase().split(/\s+/);
  return [...new Set([...lines].reverse())].filter((line) => {
    const lower = line.toLowerCase();
    return words.every((word) => lower.includes(word));
  });
}
