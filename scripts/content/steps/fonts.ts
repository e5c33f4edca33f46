// JetBrains Mono joins `--` and `>=` into ligatures, and React Native's renderer has no style that turns them
// off on Android. So the app's copies have the feature that holds them renamed to a tag that nothing asks for.
import fs from 'node:fs';
import path from 'node:path';

import type { Step } from '../step';

const FAMILY = path.dirname(require.resolve('@expo-google-fonts/jetbrains-mono/package.json'));
const WEIGHTS = { regular: '400Regular', medium: '500Medium', bold: '700Bold' };

function withoutLigatures(font: Buffer): Buffer {
  const table = font.readUInt32BE(font.indexOf('GSUB') + 8);
  const featureList = table + font.readUInt16BE(table + 6);
  for (let index = 0; index < font.readUInt16BE(featureList); index += 1) {
    const tag = featureList + 2 + index * 6;
    // The new tag sorts in the same place, as the format requires.
    if (font.toString('ascii', tag, tag + 4) === 'calt') font.write('calu', tag);
  }
  return font;
}

export default {
  inputs: ['pnpm-lock.yaml'],
  build: () =>
    Object.fromEntries(
      Object.entries(WEIGHTS).map(([name, weight]) => [
        `mono-${name}.ttf`,
        withoutLigatures(fs.readFileSync(path.join(FAMILY, weight, `JetBrainsMono_${weight}.ttf`))),
      ]),
    ),
} satisfies Step;
