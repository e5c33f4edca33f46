// Ranks by meaning in two passes: BM25 over whole entries, then a close reading of the best few.
import { createCloseReader } from './close-reading';
import { HUNDREDTHS, liftOf, type SearchIndex } from './format';
import type { Idea } from './ideas';

export type Match = { entry: number; score: number; line: number | null };

/** Entries that get the close reading, which bounds its cost whatever the dictionary's size. */
const SHORTLIST = 40;
/** What an entry keeps of its score when it lacks nearly all of the query. */
const UNCOVERED_SHARE = 0.5;

/** Each idea counts once for an entry, through whichever of its terms is strongest there. */
function scoreEntries(index: SearchIndex, ideas: Idea[]): Float32Array {
  const scores = new Float32Array(index.lines.length);
  const earned = new Float32Array(index.lines.length);
  for (const { worth, shares } of ideas) {
    earned.fill(0);
    shares.forEach((share, term) => {
      const postings = index.postings[term]!;
      const scale = (worth * share) / HUNDREDTHS;
      for (let at = 0, end = postings.length; at < end; at += 2) {
        const entry = postings.charCodeAt(at);
        const gain = scale * postings.charCodeAt(at + 1) - earned[entry]!;
        if (gain <= 0) continue;
        scores[entry]! += gain;
        earned[entry]! += gain;
      }
    });
  }
  return scores;
}

function shortlist(index: SearchIndex, scores: Float32Array): number[] {
  const best: { entry: number; score: number }[] = [];
  let bar = 0;
  for (let entry = 0, end = scores.length; entry < end; entry += 1) {
    // No lift is above 1, so most entries are ruled out without it.
    if (scores[entry]! <= bar) continue;
    const score = scores[entry]! * liftOf(index, entry);
    if (score <= bar) continue;
    let at = best.length;
    while (at > 0 && best[at - 1]!.score < score) at -= 1;
    best.splice(at, 0, { entry, score });
    if (best.length > SHORTLIST) bar = best.pop()!.score;
  }
  return best.map(({ entry }) => entry);
}

/** The best matches first. The entries in `named` are read too, whatever they score. */
export function rank(index: SearchIndex, ideas: Idea[], named: number[]): Match[] {
  if (ideas.length === 0) return [];
  const scores = scoreEntries(index, ideas);
  const read = createCloseReader(index, ideas);
  return [...new Set([...named, ...shortlist(index, scores)])]
    .map((entry) => {
      const { score, coverage, line } = read(entry);
      const share = liftOf(index, entry) * (UNCOVERED_SHARE + (1 - UNCOVERED_SHARE) * coverage);
      return { entry, line, score: (scores[entry]! + score) * share };
    })
    .sort((a, b) => b.score - a.score);
}
