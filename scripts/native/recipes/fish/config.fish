# fish's own greeting points to `help`, which needs a browser.
set -q fish_greeting; or set -g fish_greeting 'Welcome to fish. Tab completes; Right accepts the grey suggestion.'
