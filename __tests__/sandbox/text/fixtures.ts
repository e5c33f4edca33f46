const lines = (...each: string[]) => each.map((line) => `${line}\n`).join('');

/** The files that every case starts with. */
export const FILES: Record<string, string> = {
  words: lines('apple', 'banana', 'cherry', 'Apple', 'date', 'banana', 'fig'),
  nums: lines('10', '3', '-2', '2.5', '3', '100'),
  prose: lines(
    'The cat sat on the mat.',
    '  then the dog  ran',
    '',
    '',
    'a.b [x] * a-z and/or concatenate',
    'Go there, dog',
  ),
  table: lines('id,name,team,score', '1,ann,ops,72.5', '2,bob,dev,40', '3,cy,ops,9', '4,di,dev,100'),
  tabs: lines('a\tb\tc', 'no tab', '\tlead \\ x'),
  unicode: lines('café éa', 'Привет 世界'),
  sorted1: lines('apple', 'banana', 'fig'),
  sorted2: lines('apricot', 'banana', 'fig', 'kiwi'),
  left: lines('1 ann', '2 bob', '2 bea', '4 di'),
  right: lines('1 ops', '2 dev', '2 qa', '3 hr'),
  old: lines(...'one two three four five six seven eight nine ten eleven twelve thirteen'.split(' ')),
  new: lines(...'zero one two 3 four five six seven eight nine ten eleven thirteen'.split(' ')),
  users: `${JSON.stringify([
    { id: 1, name: 'Ann', age: 30, active: true, tags: ['a', 'b'] },
    { id: 2, name: 'Bob "B"', age: 25, active: false, tags: [] },
    { id: 3, name: 'Zoë', age: 41, active: true, tags: ['a'] },
  ])}\n`,
  empty: '',
  'dir/a.txt': lines('one', 'two'),
  'dir/b.log': lines('one more'),
  'dir/sub/c.txt': lines('someone'),
};
