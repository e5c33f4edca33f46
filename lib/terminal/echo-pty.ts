import { toBytes, type SpawnPty } from './pty';

const BANNER =
  '\x1b[33mEcho stand-in: this is not a shell.\x1b[0m\r\n' +
  'The real bash runs in the Android app.\r\n' +
  'Lines come back as typed; "exit" ends it.\r\n';
const PROMPT = 'echo> ';
const ESCAPE_SEQUENCE = /\x1b(?:\[[\d;]*[@-~]|O.|.)?/g;
const EXIT_COMMAND = /^\s*exit(?:\s+(\d+))?\s*$/;
const HANG_UP_CODE = 129;

/** Takes the real shell's place where there is no native module. */
export const spawnEchoPty: SpawnPty = (_shell, _cols, _rows, events) => {
  let line: string[] = [];
  let ended = false;
  const later = (task: () => void) => void Promise.resolve().then(task);
  const print = (text: string) => later(() => events.data(toBytes(text)));

  function end(code: number): void {
    if (!ended) later(() => events.exit(code));
    ended = true;
  }

  function enter(text: string): void {
    const exit = EXIT_COMMAND.exec(text);
    print(exit ? '\r\n' : `\r\n${text && `${text}\r\n`}${PROMPT}`);
    if (exit) end(Number(exit[1] ?? 0) % 256);
  }

  function press(key: string): void {
    if (key === '\r' || key === '\x03') {
      if (key === '\r') enter(line.join(''));
      else print(`^C\r\n${PROMPT}`);
      line = [];
    } else if (key === '\x04' && line.length === 0) enter('exit');
    else if (key === '\x7f') print(line.pop() === undefined ? '' : '\b \b');
    else if (key >= ' ') {
      line.push(key);
      print(key);
    }
  }

  print(BANNER + PROMPT);
  return {
    write(bytes) {
      for (const key of new TextDecoder().decode(bytes).replace(ESCAPE_SEQUENCE, '')) if (!ended) press(key);
    },
    kill: () => end(HANG_UP_CODE),
    resize() {},
    acknowledge() {},
    hasJobs: () => false,
  };
};
