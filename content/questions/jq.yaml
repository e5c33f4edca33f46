- type: task
  explain: Print users.json on one line with the keys of each object sorted
  code: jq -cS . users.json
