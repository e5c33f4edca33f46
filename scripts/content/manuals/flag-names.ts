// Picks flag names out of a manual: from its synopsis and the starts of lines, where flags are defined.

const DEFINITION = /^[\s|o*[{]*(?:[A-Za-z]{1,2}, +)?[-+][-\w?#@[%:.!<$*/~^&]/;
const SYNOPSIS_HEADING = /^\s*(?:\w+ )?(?:synopsis|syntax|usage)\b/i;
const HEADING = /^[A-Z][A-Za-z -]+:?$/;
const FLAG = /(?<![\w\]>=-])(?:--?|\+)(?:\[no-?\])?[A-Za-z\d?#@%](?:[\w+.#@?-]|\[[a-z-]+\])*/g;
const SYMBOL_FLAG = /^\s*(-[:.!$*/~^&<])(?=[\s,])/;
const KEY_OPERAND = /^\s*([a-z][\w-]*=)/;

/** "--[no-]colo[u]r" stands for four spellings. */
function spellOut(flag: string): string[] {
  const optional = /\[([a-z-]+)\]/.exec(flag);
  if (!optional) return [flag.replace(/(?<=\w)[.?-]+$/, '')];
  return ['', optional[1] ?? ''].flatMap((part) => spellOut(flag.replace(optional[0], part)));
}

/** A synopsis may list single letters together, as in "[-abc]". */
function bundledLetters(line: string): string[] {
  const bundles = line.match(/(?<=[[{|] ?[-+])[A-Za-z\d@?%]+(?= ?[\]}|[])/g) ?? [];
  return bundles.flatMap((bundle) => [...bundle].map((letter) => `-${letter}`));
}

export function flagNames(manual: string): string[] {
  const names = new Set<string>();
  let inSynopsis = false;
  for (const line of manual.split('\n')) {
    if (SYNOPSIS_HEADING.test(line)) inSynopsis = true;
    else if (HEADING.test(line)) inSynopsis = false;
    const isUsage = inSynopsis || /\[ ?--?\w|:= /.test(line);
    const found = [SYMBOL_FLAG.exec(line)?.[1], KEY_OPERAND.exec(line)?.[1]];
    if (isUsage) found.push(...bundledLetters(line));
    if (isUsage || DEFINITION.test(line) || /^\s*(?:\S+ +){1,3}-/.test(line.slice(0, 60))) {
      found.push(...(line.match(FLAG) ?? []).flatMap(spellOut));
    }
    // A long flag is distinctive enough to be trusted wherever the manual names it.
    found.push(...(line.match(FLAG) ?? []).filter((flag) => flag.startsWith('--')).flatMap(spellOut));
    for (const name of found) if (name) names.add(name);
  }
  return [...names].sort();
}
