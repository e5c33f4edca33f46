// Reads from a manual which spellings are one flag, and whether it takes a value.

/** A line that opens with flags, up to the gap before their description. */
const TAG = /^\s+(-\S(?:\S| (?! ))*)(?:\s{2,}.*)?$/;
const SPELLING =
  /^(-[A-Za-z]|--[a-z][\w-]*)(\[=.*|[= ]true\|false)?([= ](?:<[^>]+>\S*|[^\s-]\S*(?<!\.))| ?<[^>]+>)?$/;

type Spelling = { name: string; value: string | undefined };

function spellingsIn(line: string): Spelling[] {
  const matches = (TAG.exec(line)?.[1]?.split(/, (?=-)/) ?? []).map((each) => SPELLING.exec(each));
  if (matches.includes(null)) return [];
  return matches.map((match) => ({ name: match?.[1] ?? '', value: match?.[3] }));
}

const isShort = ({ name }: Spelling) => !name.startsWith('--');

function definitionsOf(spellings: Spelling[]): string[] {
  // Long flags that share a line may well differ, as "--ours, --theirs" do.
  const others = spellings.filter((each) => !isShort(each)).slice(1);
  if (others.length > 0)
    return [spellings.filter((each) => !others.includes(each)), ...others.map((each) => [each])].flatMap(
      definitionsOf,
    );
  const valued = spellings.filter(({ value }) => value);
  const write = (group: Spelling[], mark: string) =>
    group.length > 0
      ? [
          group
            .map(({ name }) => name)
            .sort((a, b) => a.length - b.length)
            .join(', ') + mark,
        ]
      : [];
  // "-u, -U NUM" are two flags, and "-p, --indicator-style=slash" gives -p no value.
  const areApart = valued.some((each) => isShort(each) || /^=[a-z]+$/.test(each.value ?? ''));
  if (!areApart) return write(spellings, valued.length > 0 ? '=' : '');
  return [
    ...write(
      spellings.filter(({ value }) => !value),
      '',
    ),
    ...write(valued, '='),
  ];
}

/** Each as "-m, --max-time=", where the last sign says that it needs a value. A spelling's first definition counts. */
export function flagDefinitions(manual: string): string[] {
  const groups: Spelling[][] = [];
  let isOpen = false;
  for (const line of manual.split('\n')) {
    const spellings = spellingsIn(line);
    // Some pages give the short and the long spelling a line each.
    if (isOpen && !spellings.some(isShort)) groups.at(-1)?.push(...spellings);
    else if (spellings.length > 0) groups.push(spellings);
    isOpen = spellings.length === 1 && spellings.every(isShort) && !/\S\s{2,}\S/.test(line);
  }
  const seen = new Set<string>();
  return groups.flatMap((group) => {
    const isNew = group.every(({ name }) => !seen.has(name));
    for (const { name } of group) seen.add(name);
    return isNew ? definitionsOf(group) : [];
  });
}
