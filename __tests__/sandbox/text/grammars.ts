import fc from 'fast-check';

/** A tagged template whose holes are arbitraries. */
const form = (texts: TemplateStringsArray, ...holes: fc.Arbitrary<unknown>[]) =>
  fc.tuple(...holes).map((values) => String.raw(texts, ...values));
const word = (words: string) => fc.constantFrom(...words.split(' '));
const several = (item: fc.Arbitrary<unknown>, separator: string) =>
  fc.array(item, { minLength: 1, maxLength: 4 }).map((items) => items.join(separator));
const small = { depthSize: 'small', maxDepth: 3 } as const;

const sedAddress = fc.oneof(
  fc.constant(''),
  word('1 2 $ /a/ /an/! 2,4 2,/e/ /b/,+1 1~2 0,/p/ /c/,$ 3,1 /a/,3 2,~4 $! /^b/,/a/'),
);
const sedCommand = word(
  String.raw`p P d n N g G h H x z = l y/ab/ba/ s/a/X/ s/a*/-/g s/\(.\)\(.\)/\2\u\1/2 s/$/!/p s/\n/+/ s/^/>/Mg aA iI cC q Q t T b`,
);

/** Scripts that always end. */
export const sedScript = several(
  fc.oneof(
    form`${sedAddress}${sedCommand}`,
    form`${sedAddress}{${several(form`${sedAddress}${sedCommand}`, '\n').map((body) => `${body}\n`)}}`,
  ),
  '\n',
);

const awk = fc.letrec((tie) => ({
  place: fc.oneof(small, word('x y $1 $2 $0'), form`a[${tie('expr')}]`),
  expr: fc.oneof(
    small,
    word('0 1 2 3.5 "" "a" "10" x y $1 $2 $0 NF NR'),
    form`(${tie('expr')} ${fc.oneof(word('+ - * < <= == != && ||'), fc.constant(''))} (${tie('expr')}))`,
    form`(${tie('expr')} ? ${tie('expr')} : ${tie('expr')})`,
    form`(${word('! +')}${tie('expr')})`,
    form`(${tie('expr')} ${word('~ !~')} /[0-9a]+/)`,
    form`((${tie('expr')}) in a)`,
    form`${word('length toupper int twice')}(${tie('expr')})`,
    form`${word('substr pick')}(${tie('expr')}, ${tie('expr')})`,
    form`sprintf(${word('"%d" "%5.1f" "%-4s" "%g"')}, ${tie('expr')})`,
  ),
  statement: fc.oneof(
    small,
    form`print ${tie('expr')}, ${tie('expr')}`,
    form`${tie('place')} ${word('= += *=')} ${tie('expr')}`,
    form`${tie('place')}++`,
    form`${word('sub gsub')}(/[a3]/, "<&>", ${tie('place')})`,
    word('next getline NF=2 split($0,a,"a") print'),
    form`if (${tie('expr')}) { ${tie('statement')} } else { ${tie('statement')} }`,
    form`for (i = 0; i++ < 2;) { ${tie('statement')} }`.filter((loop) => loop.lastIndexOf('for') === 0),
  ),
}));

/** Programs that always end. */
export const awkProgram = form`function twice(v) { return v v } function pick(v, w) { if (v) return v; return w } { ${several(awk.statement, '; ')} }`;

export const jqFilter = several(
  word(
    '. .[] .[0] .a? .name .[1:] keys length add sort tojson [paths] map(.) .. {a:.} .a=1 del(.[0]) .+. .*2 not test("a") @csv flatten from_entries',
  ),
  ' | ',
);

/** A program with a few characters dropped, or others put in. */
export const damaged = (program: fc.Arbitrary<string>) =>
  fc
    .tuple(
      program,
      fc.array(
        fc.tuple(
          fc.nat(),
          fc.nat(3),
          fc.string({ unit: fc.constantFrom(...'\\/"$,;{}()[]!~-*09%:\n'), maxLength: 2 }),
        ),
        { maxLength: 3 },
      ),
    )
    .map(([text, edits]) =>
      edits.reduce((result, [place, dropped, added]) => {
        const at = place % (result.length + 1);
        return result.slice(0, at) + added + result.slice(at + dropped);
      }, text),
    );
