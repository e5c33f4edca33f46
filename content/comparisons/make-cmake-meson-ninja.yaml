title: Build tools for C and C++
commands:
  - name: make
    purpose: Runs hand-written rules.
    keyFlags: -j, -C, -n
    pickWhen: The project is small or already has a Makefile.
  - name: cmake
    purpose: Generates build files for many platforms.
    keyFlags: -S, -B, -D, --build
    pickWhen: You need the widest library and editor support.
  - name: meson
    purpose: Generates Ninja builds from a simple language.
    keyFlags: setup, compile, test
    pickWhen: You are starting afresh and value readable build files.
  - name: ninja
    purpose: Executes generated rules quickly.
    keyFlags: -C, -j
    pickWhen: Another tool has configured the build already.
