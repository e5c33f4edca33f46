import { afterEach, beforeEach, expect } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import type { SpawnPty } from '@/lib/terminal/pty';
import { createSpawn } from '@/modules/real-shell/binding';

import { APP_USER, runAsApp } from './app-user';
import { blockedCallsIn } from './blocked-calls';
import { startDriver } from './driver';
import { Tab, until } from './tab';

export const PROGRAMS = resolve('build/native/jniLibs/arm64-v8a');
export const ARCHIVES = resolve('build/native/assets/packages');

export const readCatalogue = () => JSON.parse(readFileSync(join(ARCHIVES, 'catalogue.json'), 'utf8'));

/** A folder laid out as Android lays out the installed app, with the module running in it. */
class Phone {
  folder: string;
  programs: string;
  driver: ReturnType<typeof startDriver>;
  private spawn: SpawnPty;
  private tabs: Tab[] = [];

  get home(): string {
    return join(this.folder, 'data/real-shell/home');
  }

  installApp(): void {
    this.folder = mkdtempSync(join(tmpdir(), 'phone-'));
    this.programs = join(this.folder, 'lib');
    cpSync('build/native-test', this.folder, { recursive: true });
    cpSync(PROGRAMS, this.programs, { recursive: true });
    renameSync(join(this.programs, 'libloader.so'), join(this.programs, 'loader.arm64'));
    renameSync(join(this.folder, 'confined-loader'), join(this.programs, 'libloader.so'));
    for (const assets of ['build/native/assets', 'modules/real-shell/android/src/main/assets']) {
      cpSync(join(assets, 'real-shell'), join(this.folder, 'assets'), { recursive: true });
    }
    for (const name of ['data', 'trace']) mkdirSync(join(this.folder, name));
    execFileSync('chown', ['-R', `${APP_USER.uid}:${APP_USER.gid}`, this.folder]);
    this.startApp();
  }

  startApp(): void {
    this.driver = startDriver(this.folder, this.programs);
    this.spawn = createSpawn(this.driver.module);
  }

  async stopApp(): Promise<void> {
    for (const tab of this.tabs) tab.acknowledges = true;
    this.driver.call('hangUpAll');
    await Promise.all(this.tabs.splice(0).map((tab) => tab.exited()));
    await this.driver.stop();
  }

  /** Unpacks as the app's installer does, with no execute bits. */
  installPackage(id: string): void {
    const archive = readFileSync(join(ARCHIVES, readCatalogue().find((entry) => entry.id === id).url));
    runAsApp(
      'sh',
      ['-c', `mkdir -p data/packages/${id} && tar -xzC data/packages/${id}`],
      this.folder,
      archive,
    );
    this.driver.module.linkCommands();
  }

  writeHomeFile(name: string, text: string): void {
    writeFileSync(join(this.home, name), text, { mode: 0o755 });
  }

  /** Waits until some program has made this system call. */
  untilCalled(name: string): Promise<void> {
    return until(() => this.traces().some((trace) => trace.includes(`${name}(`)));
  }

  /** qemu's list of system calls, one for each program that has run. */
  traces(): string[] {
    const folder = join(this.folder, 'trace');
    return readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
  }

  start(shell = 'bash'): Tab {
    const tab = new Tab(this.spawn, shell);
    this.tabs.push(tab);
    return tab;
  }

  async open(shell = 'bash'): Promise<Tab> {
    const tab = this.start(shell);
    await tab.ready();
    return tab;
  }
}

/** Gives each test a new phone, and fails it if a program made a call that Android blocks. */
export function newPhoneForEachTest(): Phone {
  const phone = new Phone();
  beforeEach(() => phone.installApp());
  afterEach(async () => {
    await phone.stopApp();
    const blocked = blockedCallsIn(phone.traces());
    rmSync(phone.folder, { recursive: true, maxRetries: 5 });
    expect(blocked).toEqual([]);
  });
  return phone;
}
