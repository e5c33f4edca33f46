import { setTimeout as sleep } from 'node:timers/promises';

import { toBytes, type Pty, type SpawnPty } from '@/lib/terminal/pty';
import { Screen } from '@/lib/terminal/screen/screen';

const PATIENCE_MS = 90_000;
const PROMPT = /[$%>]$/;

export async function until(condition: () => unknown, describe: () => string = () => String(condition)) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${describe()}`);
    await sleep(20);
  }
}

/** A real shell on the app's own screen. */
export class Tab {
  readonly pty: Pty;
  readonly screen = new Screen({ cols: 80, rows: 24, scrollback: 1000, reply: (text) => this.type(text) });
  readonly chunks: Uint8Array[] = [];
  exitCode: number | undefined;
  acknowledges = true;
  private runs = 0;

  constructor(spawn: SpawnPty, shell: string) {
    this.pty = spawn(shell, 80, 24, {
      data: (bytes) => {
        this.chunks.push(bytes);
        this.screen.write(bytes);
        if (this.acknowledges) this.pty.acknowledge(bytes.length);
      },
      exit: (code) => (this.exitCode = code),
    });
  }

  get text(): string {
    return this.screen.visibleText().join('\n').replace(/ +$/gm, '').trimEnd();
  }

  get output(): string {
    return Buffer.concat(this.chunks).toString();
  }

  type(keys: string): void {
    this.pty.write(toBytes(keys));
  }

  shows(pattern: RegExp): Promise<void> {
    return until(
      () => pattern.test(this.text),
      () => `${pattern} on this screen:\n${this.text}`,
    );
  }

  ready(): Promise<void> {
    return this.shows(PROMPT);
  }

  /** Runs a line at the prompt and returns what it printed. */
  async run(line: string): Promise<string> {
    const mark = ++this.runs;
    await this.ready();
    this.type(`printf '<%s>' ${mark}; ${line}; printf '</%s>\\n' ${mark}\r`);
    await this.shows(new RegExp(`</${mark}>\n.*${PROMPT.source}`));
    return this.output.split(`<${mark}>`)[1].split(`</${mark}>`)[0].replaceAll('\r\n', '\n').trim();
  }

  async exited(): Promise<number> {
    await until(
      () => this.exitCode !== undefined,
      () => `the exit after:\n${this.text}`,
    );
    return this.exitCode;
  }
}
