import { type AxiosInstance, isAxiosError } from 'axios';

import { type CatalogueEntry, catalogueSchema, MOST_PACKAGE_BYTES } from './catalogue';
import { PackageFailure, Unreachable } from './failure';

/** A slow download may take as long as it needs, but one that gets nowhere for this long has failed. */
export const STALL_MS = 30_000;
const MOST_CATALOGUE_BYTES = 500_000;

export type PackageHost = {
  /** Its `baseURL` is the host's address. */
  http: AxiosInstance;
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  stallMs: number;
};

type Request = {
  url: string;
  responseType: 'json' | 'arraybuffer';
  mostBytes: number;
  onBytes?: (count: number) => void;
};

async function get<T>(
  { http, stallMs }: PackageHost,
  { url, responseType, mostBytes, onBytes }: Request,
): Promise<T> {
  if (!http.getUri({ url }).startsWith('https://')) throw new PackageFailure('Its address is not HTTPS.');

  const abort = new AbortController();
  let received = 0;
  let refusal: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (reason: string) => {
    refusal = reason;
    abort.abort();
  };
  const watchForStall = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stop(`The host sent nothing for ${stallMs / 1000} s.`), stallMs);
  };

  watchForStall();
  try {
    const onDownloadProgress = ({ loaded }: { loaded: number }) => {
      if (loaded <= received) return;
      if (loaded > mostBytes) return stop('The host sent more than it said it would.');
      watchForStall();
      received = loaded;
      onBytes?.(loaded);
    };
    return (await http.get<T>(url, { responseType, signal: abort.signal, onDownloadProgress })).data;
  } catch (error) {
    const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
    if (status >= 300) throw new PackageFailure(`The host refused (HTTP ${status}).`);
    if (refusal) throw new PackageFailure(refusal);
    if (received > 0 || status > 0) throw new PackageFailure('The connection was cut.');
    throw new Unreachable();
  } finally {
    // A late progress event must change nothing.
    received = Infinity;
    clearTimeout(timer);
  }
}

export async function fetchCatalogue(host: PackageHost): Promise<CatalogueEntry[]> {
  const body = await get(host, { url: 'packages', responseType: 'json', mostBytes: MOST_CATALOGUE_BYTES });
  const catalogue = catalogueSchema.safeParse(body);
  if (!catalogue.success) throw new PackageFailure("The host's catalogue is malformed.");
  return catalogue.data;
}

export async function download(
  host: PackageHost,
  entry: CatalogueEntry,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const { url, sizeBytes, sha256 } = entry;
  if (sizeBytes > MOST_PACKAGE_BYTES) throw new PackageFailure('It is over 100 MB.');
  const onBytes = (count: number) => onProgress(count / sizeBytes);
  const bytes = new Uint8Array(
    await get<ArrayBuffer>(host, { url, responseType: 'arraybuffer', mostBytes: sizeBytes, onBytes }),
  );
  if ((await host.sha256(bytes)) !== sha256.toLowerCase())
    throw new PackageFailure('Its sha256 does not match the catalogue.');
  return bytes;
}
