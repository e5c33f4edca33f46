// Compiles our classes for Android, as Metro does, and hands them to NativeWind's runtime.
import { execFileSync } from 'node:child_process';

const COMPILE = `
  const { tailwindCli } = require('nativewind/dist/metro/tailwind');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  tailwindCli(() => {})
    .getCSSForPlatform({ platform: 'android', input: 'global.css' })
    .then((css) => cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }))
    .then((styles) => console.log(JSON.stringify(styles)));`;

export const compiledStyles = JSON.parse(
  execFileSync(process.execPath, ['-e', COMPILE], { encoding: 'utf8' }),
);

require('react-native-css-interop/dist/runtime/native/styles').injectData(compiledStyles);
// Under Jest, NativeWind leaves React Native's components alone unless this is loaded.
require('react-native-css-interop/dist/runtime/components');
