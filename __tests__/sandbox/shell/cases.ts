import fs from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, 'cases');

/** `p` shows each of its arguments apart. It is on the script's first line, which keeps line numbers simple. */
const PRELUDE = `p() { [ $# = 0 ] || printf '<%s>' "$@"; echo; }; `;

export const FILES = {
  'a.txt': 'one\ntwo words\nthree\n',
  'b.txt': 'x:y:z\n',
  'C.md': '',
  'my file': 'spaced\n',
  '.hidden': '',
  'd/e/f.txt': 'deep\n',
  'd/g.txt': '',
  'd/.h': '',
  'empty/': '',
};

/** Each file in cases/ holds one script a line, with ⏎ for a newline and ⇥ for a tab. */
export const TOPICS = fs.readdirSync(FOLDER).map((file) => ({
  topic: path.parse(file).name,
  scripts: fs
    .readFileSync(path.join(FOLDER, file), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => (/\bp /.test(line) ? PRELUDE : '') + line.replaceAll('⏎', '\n').replaceAll('⇥', '\t')),
}));
