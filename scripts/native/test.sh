#!/bin/bash
# Drives the TypeScript binding, the Kotlin core, JNI and the arm64 programs under qemu. Arguments go to Jest.
. "$(dirname "$0")/common.sh"

MAIN=$PROJECT/modules/real-shell/android/src/main
SUPPORT=$PROJECT/__tests__/native/support
RIG=$PROJECT/build/native-test

[ -x "$KOTLIN_PREFIX/bin/kotlinc" ] && [ -x "$SSHD_PREFIX/usr/sbin/sshd" ] ||
  fail "The test tools are missing. Run: bash scripts/native/install-toolchain.sh --tests"
bash "$NATIVE/build.sh"

kotlin_sources=("$MAIN"/java/expo/modules/realshell/core/*.kt "$SUPPORT/Driver.kt")
jar=$CACHE/built/driver-$(hash_files "${kotlin_sources[@]}").jar
if [ ! -f "$jar" ]; then
  CONDA_PREFIX=$KOTLIN_PREFIX "$KOTLIN_PREFIX/bin/kotlinc" -Werror -include-runtime -d "$jar.$$.jar" "${kotlin_sources[@]}"
  mv "$jar.$$.jar" "$jar"
fi

rm -rf "$RIG" && mkdir -p "$RIG"
cp "$jar" "$RIG/driver.jar"
cp "$SSHD_PREFIX/usr/sbin/sshd" "$RIG"
jdk=$(dirname "$(dirname "$(readlink -f "$(command -v javac)")")")
flags=(-O2 -Wall -Werror -D_GNU_SOURCE)
gcc "${flags[@]}" -shared -fPIC -I"$jdk/include" -I"$jdk/include/linux" "$MAIN"/cpp/*.c -o "$RIG/librealshell.so"
gcc "${flags[@]}" -static -DQEMU="\"$(command -v qemu-aarch64-static)\"" "$SUPPORT/confined-loader.c" -o "$RIG/confined-loader"

cd "$PROJECT"
exec node_modules/.bin/jest --config __tests__/native/jest.config.cjs --runInBand "$@"
