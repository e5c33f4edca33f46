import fs from 'node:fs';
import path from 'node:path';

import type { Licence } from '@/lib/licences';

import type { Step } from '../step';

type Manifest = { license?: string; dependencies: Record<string, string> };
const manifestIn = (folder: string) =>
  JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;

/** Licences are wrapped for a wide screen, so each paragraph is joined to wrap again on a phone. */
const unwrap = (text: string) => text.trim().replace(/(?<=\S)[ \r]*\n *(?=\S)/g, ' ');

function licenceOf(name: string): Licence {
  const folder = path.join('node_modules', name);
  const files = fs.readdirSync(folder).filter((file) => /^licen[cs]e/i.test(file));
  const text = files.map((file) => unwrap(fs.readFileSync(path.join(folder, file), 'utf8'))).join('\n\n');
  return { name, kind: manifestIn(folder).license ?? 'See its text', text };
}

export default {
  inputs: ['package.json', 'pnpm-lock.yaml'],
  build: () => ({ 'licences.json': Object.keys(manifestIn('.').dependencies).map(licenceOf) }),
} satisfies Step;
