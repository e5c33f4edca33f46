- id: counts-lines
  type: prints
  code: printf 'aa a\nb\na\n' | grep -c a
  answer: '2'
  wrong: ['4', '3', '1']
  explanation: -c counts the lines that match, not the matches.
- id: dot-is-any
  type: prints
  code: printf '%s\n' 1.5 125 15 | grep 1.5 | xargs
  answer: 1.5 125
  wrong: ['1.5', 1.5 125 15, 1.5 15]
  explanation: A dot matches any one character, so use -F or a backslash for a real dot.
- id: star-allows-none
  type: prints
  code: printf '%s\n' a ab b | grep 'ab*' | xargs
  answer: a ab
  wrong: [ab, a ab b, ab b]
  explanation: In a regular expression b* means any number of b, even none, so a alone matches.
- id: basic-bar
  type: prints
  code: printf '%s\n' a b 'a|b' | grep 'a|b' | xargs
  answer: a|b
  wrong: [a b a|b, a b, a]
  explanation: Without -E, the bar is an ordinary character.
- id: whole-word
  type: prints
  code: |-
    printf '%s\n' cat cats cat-5 cat_5 |
    grep -w cat | xargs
  answer: cat cat-5
  wrong: [cat, cat cat-5 cat_5, cat cat_5]
  explanation: For -w, letters, digits and the underscore continue a word, but a hyphen ends it.
- id: greedy
  type: prints
  code: echo '<a>x<b>' | grep -o '<.*>'
  answer: <a>x<b>
  wrong: [<a>, <b>, <a><b>]
  explanation: .* takes as much as it can, so the match runs to the last >.
- id: no-match-status
  type: prints
  code: |-
    echo abc | grep -q z; a=$?
    grep -qs z /no/file; echo $a $?
  answer: 1 2
  wrong: [0 1, 1 1, 0 2]
  explanation: grep exits with 1 when it finds nothing and with 2 on an error.
- id: negated-set
  type: prints
  code: |-
    printf '%s\n' 12 a1 ab |
    grep '[^0-9]' | xargs
  answer: a1 ab
  wrong: [ab, '12', 12 a1]
  explanation: "[^0-9] needs just one character that is not a digit, and grep -v '[0-9]' is how to ask for no digits."
- id: unquoted-phrase
  type: mistake
  goal: find the phrase disk full in app.log
  code: grep disk full app.log
  answer: full is taken for a file name
  wrong:
    - Lines with either word are printed
    - The file has to come before the words
    - A phrase is matched only with -w
  explanation: Only the first word is the pattern, so quote the phrase.
- id: dash-pattern
  type: mistake
  goal: find the text -v in notes.txt
  code: grep '-v' notes.txt
  answer: The pattern is read as a flag
  wrong:
    - The quotes are searched for as well
    - A dash means a range in any pattern
    - The pattern needs double quotes
  explanation: Quotes do not hide a leading dash from grep, so write grep -e -v or grep -- -v.
- id: glob-pattern
  type: mistake
  goal: keep the names that end in .txt
  code: ls | grep '*.txt'
  answer: grep takes a regular expression, not a wildcard
  wrong:
    - grep needs -r to look at names
    - The quotes have to be left off
    - ls sends all the names as a single line
  explanation: In a regular expression the star repeats what is before it, so write '\.txt$'.
- id: digit-class
  type: mistake
  goal: find the lines of app.log that hold a digit
  code: grep -E '\d' app.log
  answer: Only -P knows \d
  wrong:
    - The class is written \D
    - \d needs a + after it
    - \d needs double quotes around it
  explanation: \d is Perl's notation, so use -P or write [0-9].
- id: finds-itself
  type: mistake
  goal: print something only when nginx is running
  code: ps aux | grep nginx
  answer: grep can match its own process
  wrong:
    - ps aux lists only your own processes
    - aux needs a dash before it
    - ps leaves out programs run as services
  explanation: The grep has nginx in its own command line, which pgrep nginx avoids.
- type: task
  explain: Count the lines of app.log that do not contain INFO
  code: grep -vc INFO app.log
- type: task
  explain: Count the lines of notes.txt that contain linux in any case
  code: grep -ic linux notes.txt
- type: task
  explain: Show the lines of notes.txt that contain todo in any case, with their line numbers
  code: grep -in todo notes.txt
- type: task
  explain: Name the files anywhere under project that contain TODO, without the matching lines
  code: grep -rl TODO project
- type: task
  explain: Name the files anywhere under project that do not contain TODO
  code: grep -rL TODO project
- type: task
  explain: Search everything under site for title in any case
  code: grep -ri title site
- type: task
  explain: Show the lines of notes.txt that have backup as a whole word, in any case
  code: grep -wi backup notes.txt
- type: task
  explain: Show each line of app.log that contains ERROR, and the 3 lines after it
  code: grep -A 3 ERROR app.log
- type: task
  explain: Show each line of app.log that contains ERROR and the 2 lines before it, with line numbers
  code: grep -n -B 2 ERROR app.log
- type: task
  explain: Show only the first 2 lines of app.log that contain WARN
  code: grep -m 2 WARN app.log
  also:
    - grep WARN app.log | head -n 2
- type: task
  explain: Show the lines of app.log that do not contain info in any case
  code: grep -vi info app.log
- type: task
  explain: Search only the .c files anywhere under project for main, matching their names with *.c
  code: grep -r --include='*.c' main project
- type: task
  explain: Search everything under project for TODO, skipping directories named build
  code: grep -r --exclude-dir=build TODO project
- type: task
  explain: Count the lines of names.txt that are exactly Alice and nothing more
  code: grep -cx Alice names.txt
  also: [grep -c '^Alice$' names.txt]
- type: task
  explain: Count every occurrence of Linux in notes.txt, even several on one line
  code: grep -o Linux notes.txt | wc -l
- type: task
  explain: Print found only if app.log contains ERROR, without showing any matching line
  code: grep -q ERROR app.log && echo found
- type: task
  explain: Save the lines of app.log that do not contain INFO as problems.log
  code: grep -v INFO app.log > problems.log
- type: task
  explain: Show the lines of config.ini that start with port, with their line numbers
  code: grep -n '^port' config.ini
- type: task
  explain: Show the lines of basket.txt that match none of the patterns listed in fruits.txt
  code: grep -v -f fruits.txt basket.txt
- type: task
  explain: Show the first 3 lines of app.log that contain warn in any case
  code: grep -i -m 3 warn app.log
  also:
    - grep -i warn app.log | head -n 3
- type: task
  explain: Name the files anywhere under site that contain title in any case, without the matching lines
  code: grep -ril title site
- type: task
  explain: Count the lines of notes.txt that hold backup as a whole word
  code: grep -cw backup notes.txt
- type: task
  explain: Show the lines of names.txt that are not exactly Alice, with their line numbers
  code: grep -vxn Alice names.txt
- type: task
  explain: Show the lines of access.log that contain 404 but not GET
  code: grep 404 access.log | grep -v GET
  also:
    - grep -v GET access.log | grep 404
- type: task
  explain: Count the lines of app.log that contain WARN or ERROR, giving each pattern its own flag
  code: grep -c -e WARN -e ERROR app.log
  also:
    - grep -cE 'WARN|ERROR' app.log
