name: loginctl
category: system-administration
level: Intermediate
tier: 3
summary: List, lock or end user sessions
keywords: [log out user, session, linger, lock screen, seat]
syntax: loginctl SUBCOMMAND [ID|USER]...
description: >-
  Manages the logins that systemd tracks, whether on a desktop, a console or SSH.
package: systemd
subcommands:
  - name: list-sessions
    meaning: Show the current logins
  - name: session-status
    meaning: Show one login and its processes
  - name: lock-session
    meaning: Lock a desktop's screen
  - name: terminate-user
    meaning: End all of someone's logins
  - name: enable-linger
    meaning: Let someone's services run while they are logged out
examples:
  - code: loginctl list-sessions
    explain: List the sessions tracked by the login manager
    also:
      - loginctl
  - code: sudo loginctl terminate-user bob
    explain: End all sessions of bob
    destructive: true
  - code: sudo loginctl enable-linger alice
    explain: Let the user services of alice run while she is logged out
tips:
  - If your user services or rootless containers stop when you disconnect, lingering is what is
    missing.
related: [systemctl, who, w]
twins: [who, w]
