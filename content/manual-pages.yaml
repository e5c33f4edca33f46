# Further manuals for commands whose flags are not all on the page of their own name.
# Each item is PACKAGE/PAGE, or the arguments that make the program print more help.
apt: [apt/apt-get, apt/apt-cache]
awk: [gawk/gawk]
kubectl: [options]
python: [python3.11-minimal/python3.11]
rename: [rename/file-rename]
zdiff: [diffutils/diff]
zgrep: [grep/grep]
zless: [less/less]
