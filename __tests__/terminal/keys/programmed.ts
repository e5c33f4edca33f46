import { ctrl, DOWN, LEFT, lines, TAB, UP, type Keys } from './script';

/** Types some set-up, and then clears the screen. */
const given = (...commands: string[]) => lines(...commands, 'clear');
const replying = (body: string, options = '') => given(`f() { ${body}; }`, `complete ${options} -F f x`);

const WORDS = given('complete -W "start stop status reload" x');
const SHOW_REQUEST = 'seen="$1|$2|$3|$COMP_CWORD|$COMP_POINT|$COMP_LINE|$(printf "<%s>" "${COMP_WORDS[@]}")"';
const requestAfter = (...keys: string[]) => [
  ...replying(SHOW_REQUEST),
  ...keys,
  TAB,
  ctrl('e'),
  ctrl('u'),
  'echo "$seen"\r',
];

export const programmed: Record<string, Keys> = {
  'a word list completes': [...WORDS, 'x r', TAB, 'sto', TAB],
  'a word list lists': [...WORDS, 'x s', TAB, TAB, TAB],
  'a word list has no files': [...WORDS, 'x no', TAB, TAB],
  'a spec applies after a pipe and to a path': [...WORDS, 'ls | ./x r', TAB],
  'a removed spec leaves files': [...WORDS, 'complete -r x\r', 'x no', TAB],
  'a word list is expanded at each Tab': [
    ...given(`complete -W '$v $(echo two)' x`, 'v=one'),
    'x o',
    TAB,
    't',
    TAB,
  ],
  'a function replies': [...replying('COMPREPLY=($(compgen -W "add commit" -- "$2"))'), 'x c', TAB, 'a', TAB],
  'a reply need not start with the word': [...replying('COMPREPLY=(other)'), 'x a', TAB],
  'keys typed after Tab wait for the function': [
    ...replying('sleep 0.05; COMPREPLY=(slow)'),
    `x ${TAB}next`,
    200,
  ],
  'a function is told the words': requestAfter('x one "t w" th'),
  'a function is told of an empty word': requestAfter('true; x one '),
  'a function is told of words after the cursor': requestAfter('x ab cd', LEFT.repeat(4)),
  'a function is told words broken at an equals sign': requestAfter('x --to=ab'),
  'a function leaves the status alone': [...replying('false'), 'x ', TAB, ctrl('u'), 'echo $? $COMP_LINE\r'],
  'nospace, and compopt for one Tab': [...replying('compopt -o nospace; COMPREPLY=(key=)'), 'x k', TAB, 'v'],
  'default falls back on files': [...replying(':', '-o default'), 'x no', TAB],
  'filenames are quoted and directories marked': [...given('complete -f x'), 'x a', TAB, 'sr', TAB, TAB, TAB],
  'only directories': [...given('complete -d x'), 'x mus', TAB],
  'a filter with plusdirs': [...given(`complete -f -X '!*.csv' -o plusdirs x`), 'x ', TAB, TAB],
  'nosort keeps the order': [...given('complete -o nosort -W "c a b" x'), 'x ', TAB, TAB],
  'an action with a prefix': [...given('complete -A signal -P - x'), 'x SIGKI', TAB],
  'a command replies': [...given(`complete -C 'printf "%.0s%s-it%.0s\\n"' x`), 'x do', TAB],
  'the default spec loads another': [
    ...given('f() { complete -W loaded "$1"; return 124; }', 'complete -D -F f'),
    'y l',
    TAB,
  ],

  'a key bound to a function': [...given(`bind '"\\C-t": backward-word'`), 'one two', ctrl('t'), 'x'],
  'a key bound to a macro': [...given(`bind '"\\C-o": "echo hi\\n"'`), ctrl('o')],
  'a key bound to a command': [...given(`bind -x '"\\C-t": echo "$READLINE_LINE."'`), 'abc', ctrl('t'), 'd'],
  'a bound command changes the line': [
    ...given(`bind -x '"\\C-t": READLINE_LINE=new READLINE_POINT=1'`),
    'abc',
    ctrl('t'),
    'x',
  ],
  'an unbound key': [...given(`bind -r '\\C-a'`), 'ab', ctrl('a'), 'c'],
  'history search by prefix': [
    ...given(
      `bind '"\\e[A": history-search-backward' '"\\e[B": history-search-forward'`,
      'echo 1',
      'true',
      'echo 2',
    ),
    'ec',
    UP,
    UP,
    DOWN,
    'X',
  ],
  'menu completion': [
    ...given('bind TAB:menu-complete', `bind '"\\C-t": menu-complete-backward'`),
    'cat da',
    TAB,
    TAB,
    'da',
    TAB,
    TAB,
    TAB,
    ctrl('t'),
  ],
  'completion that ignores case': [...given('bind "set completion-ignore-case on"'), 'cat NO', TAB],
  'one Tab lists when asked to': [...given('bind "set show-all-if-ambiguous on"'), 'cat da', TAB],
  'an inputrc file': [
    ...given(`printf '$if mode=vi\\nC-t: "no"\\n$else\\nC-t: "yes"\\n$endif\\n' > rc; bind -f rc`),
    ctrl('t'),
  ],
  'a second shell takes options and a start-up file': [
    ...given(`echo 'PS1="in> "' > rc`),
    'bash --rcfile rc -u\r',
    300,
    'clear; echo $-\r',
  ],
  'a second shell suspends itself': [
    ...given(`echo 'PS1="in> "' > rc`),
    'bash --rcfile rc\r',
    300,
    'clear; suspend\r',
    'fg\r',
    'echo back\r',
  ],
  'PS0 comes before the output': ['PS0="go\\n"\r', 'echo a\r'],
};
