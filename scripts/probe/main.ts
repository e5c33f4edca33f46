// Drives lib/ without a screen: one JSON request a line in, one JSON reply a line out.
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

type Operation = (request: unknown) => unknown;

const operations = fs.readdirSync(path.join(__dirname, 'ops')).map((file) => path.basename(file, '.ts'));

async function answer(line: string): Promise<unknown> {
  try {
    const request = JSON.parse(line) as { op: string };
    if (!operations.includes(request.op)) return { error: `op must be one of: ${operations.join(', ')}` };
    return await (require(`./ops/${request.op}`) as { default: Operation }).default(request);
  } catch (error) {
    return { error: (error as Error).message };
  }
}

async function main() {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(line)));
  }
}

void main();
