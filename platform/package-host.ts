import { bytesToHex } from '@noble/hashes/utils.js';
import axios from 'axios';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';

import { lazy } from '@/lib/lazy';
import { type PackageHost, STALL_MS } from '@/lib/packages/client';
import { demoShelf, localHttp, type LocalShelf } from '@/lib/packages/local-adapter';

import { ptyProvider } from './pty';

const address = Constants.expoConfig?.extra?.packageHost as string | undefined;

/** Where packages come from: the configured host, the archives carried in an Android build, or demo bytes. */
export function packageSource(): 'host' | 'carried' | 'demo' {
  if (address) return 'host';
  return ptyProvider().kind === 'native' ? 'carried' : 'demo';
}

const sha256: PackageHost['sha256'] = async (bytes) =>
  bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));

const carried = (name: string) => new File(`asset:///packages/${name}`);
const carriedShelf: LocalShelf = {
  catalogue: () => carried('catalogue.json').text(),
  archive: (url) => carried(url).bytes(),
};

export const packageHost = lazy((): PackageHost => {
  const shelf = packageSource() === 'carried' ? carriedShelf : demoShelf(sha256);
  return { http: address ? axios.create({ baseURL: address }) : localHttp(shelf), sha256, stallMs: STALL_MS };
});

export const isOnline = async (): Promise<boolean> => (await getNetworkStateAsync()).isConnected !== false;
