#!/bin/sh
# zsh cannot find its own folder, so this tells it.
package=$(readlink -f "$0")
package=${package%/bin/zsh}
export FPATH="$package/share/zsh/functions" TMPPREFIX="$TMPDIR/zsh"
[ -e "$HOME/.zshrc" ] || cat "$package/share/zsh/zshrc" >"$HOME/.zshrc"
exec "$package/libexec/zsh" "$@"
