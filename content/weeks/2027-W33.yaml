theme: Text in disguise
blurb: 'Base64, curly quotes and percent signs: the same text can be written in many ways.'
scenarios:
  - title: A message in Base64
    task: |
      The treasure hunt's next clue is in `clue.txt`, but it looks like nonsense. It is written in Base64, which is a way of spelling data with plain letters, not a secret code.

      Print the decoded clue.
    setup: |
      echo "Look $(by 'under the blue bench by the pond' 'behind the clock in the hall' 'inside the red watering can')." | base64 > clue.txt
    check: {output: ordered}
    hints:
      - There is a command named after this encoding.
      - Given only a file, `base64` encodes it. You want the opposite.
      - The option for decoding is `-d`.
    solution: base64 -d clue.txt
    steps:
      - code: base64 -d
        says: Decodes instead of encoding.
      - code: clue.txt
        says: The file that holds the encoded text.
    alternative: jq -Rr @base64d clue.txt
    wrong:
      - answer: base64 clue.txt
        why: That encodes the clue a second time.
      - answer: echo clue.txt | base64 -d
        why: That tries to decode the file's name, not its contents.
    commands: [base64]

  - title: Pasted from a word processor
    task: |
      `deploy.conf` looks fine but will not load. Some lines were pasted from a word processor, and hold characters that are not ASCII, such as curly quotes, long dashes and no-break spaces.

      Print the number of each line that holds any character outside ASCII. Only the numbers, one a line, smallest first. The file has no tabs or other control characters.
    setup: |
      lines=('name = "shop"' 'greeting = “Welcome”' 'retries = 3' 'flags = –verbose' 'home = ~/shop' "limit =$(printf '\302\240')20" "owner = 'bob'" 'match = {a|b}')
      at=$(by 0 3 5)
      put deploy.conf "${lines[@]:at}" "${lines[@]:0:at}"
    check: {output: ordered}
    hints:
      - Some of the culprits are invisible, so describe what is allowed and look for anything else.
      - The printable ASCII characters run from the space to `~`, so `[^ -~]` matches any other character.
      - '`grep -n` puts the number and a colon before each line, and `cut` can keep the number. `LC_ALL=C` before grep makes the range go by byte value.'
    solution: |
      LC_ALL=C grep -n '[^ -~]' deploy.conf | cut -d: -f1
    steps:
      - code: LC_ALL=C
        says: Makes grep compare plain bytes, whatever the language settings.
      - code: grep -n '[^ -~]'
        says: Prints, with its number, each line that holds something outside printable ASCII.
      - code: 'cut -d: -f1'
        says: Keeps only the number.
    alternative: tr -d ' -~' < deploy.conf | awk 'length > 0 {print NR}'
    wrong:
      - answer: |
          grep -n -e '“' -e '–' deploy.conf | cut -d: -f1
        why: The no-break space looks like any other, and is missed.
      - answer: |
          grep -n '[^a-zA-Z0-9 =]' deploy.conf | cut -d: -f1
        why: Ordinary punctuation is ASCII too.
    commands: [grep, cut, tr]

  - title: What were they searching for?
    task: |
      Each line of `searches.txt` is a web address such as `/find?page=2&q=fish+%26+chips`. Parameters are separated by `&`, and exactly one is named `q`. In its value, `+` stands for a space, and `%` with two hex digits stands for the character with that code.

      Print the decoded value of `q` from each line, in order. All the characters are ASCII.
    setup: |
      put searches.txt '/find?q=fish+%26+chips' "/find?page=2&q=$(by c%2B%2B+books 1%2B1+offers a%2Bb+cable)" "/find?q=$(by 50 25 70)%25+off&sort=price" "/find?faq=1&q=$(by 'open+today%3F' 'size+9%2F10' 'tea%2C+loose')&page=1" '/find?q=%22garden+hose%22&seq=4'
    check: {output: ordered}
    hints:
      - 'There are three steps: cut out the value, turn each plus into a space, then decode the percent codes. The order matters.'
      - '`sed -E ''s/.*[?&]q=([^&]*).*/\1/''` keeps the value.'
      - bash's `printf '%b\n'` turns `\x26` into `&`. So replace each `%` with `\x`, and print each line that way in a `while read -r` loop.
    solution: |
      sed -E 's/.*[?&]q=([^&]*).*/\1/; s/\+/ /g; s/%/\\x/g' searches.txt |
        while read -r text; do printf '%b\n' "$text"; done
    steps:
      - code: s/.*[?&]q=([^&]*).*/\1/
        says: Keeps the value of the parameter named exactly q.
      - code: s/\+/ /g; s/%/\\x/g
        says: Turns pluses into spaces, and percent codes into backslash codes.
      - code: printf '%b\n' "$text"
        says: Prints the text with its backslash codes decoded.
    alternative: tr '?&' '\n\n' < searches.txt | grep '^q=' | cut -c3- | tr + ' ' | while read -r q; do echo -e "${q//%/\\x}"; done
    wrong:
      - answer: sed -E 's/.*[?&]q=([^&]*).*/\1/; s/%/\\x/g' searches.txt | while read -r t; do printf '%b\n' "$t"; done | tr + ' '
        why: Decoding first turns %2B into a plus, which then wrongly becomes a space.
      - answer: sed -E 's/.*[?&]q=([^&]*).*/\1/; s/\+/ /g' searches.txt
        why: The percent codes are still there.
    commands: [sed, printf, read]
