- id: first-match
  type: prints
  code: |-
    case a.tar.gz in
      *.gz) echo gz;;
      *.tar.gz) echo tar;; *) echo any;;
    esac
  answer: gz
  wrong: [tar, any, gz tar]
  explanation: case takes the first pattern that matches, not the most exact one.
