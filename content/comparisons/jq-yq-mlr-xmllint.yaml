title: Structured data
commands:
- name: jq
  purpose: Filters and reshapes JSON.
  keyFlags: -r, -c, --arg
  pickWhen: The data comes from a web API.
- name: yq
  purpose: Applies the same filters to YAML.
  keyFlags: -y, -i
  pickWhen: The data is a configuration file or manifest.
- name: mlr
  purpose: Handles tables by column name.
  keyFlags: --csv, --ojson
  pickWhen: The data is CSV with headings or quoted fields.
- name: xmllint
  purpose: Checks and queries XML.
  keyFlags: --format, --xpath
  pickWhen: The data is a feed or another tagged document.
