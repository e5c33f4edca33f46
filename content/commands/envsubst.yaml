name: envsubst
category: scripting
level: Advanced
tier: 3
summary: Fill a template with the values of environment variables
keywords: [placeholders, generate config, substitute variables, templating, interpolate]
syntax: envsubst [OPTION] [VARIABLES]
description: >-
  Copies its input, replacing $NAME and ${NAME} with exported values. Nothing else is interpreted,
  so a template cannot run commands.
package: gettext-base
flags:
- {flag: '-v, --variables', meaning: List the variables named in the argument instead}
examples:
- code: echo 'Hello $USER' | envsubst
  explain: Fill in the variables of the piped text Hello $USER
  also:
  - envsubst <<< 'Hello $USER'
- code: envsubst < app.tmpl > app.conf
  explain: Fill in the template app.tmpl and save it as app.conf
- code: envsubst '$PORT' < app.tmpl
  explain: Fill in only $PORT in the template app.tmpl
tips:
- Unknown variables become empty. Name the ones you mean, or a web server's own $host will vanish.
related: [export, sed, env]
twins: [sed]
