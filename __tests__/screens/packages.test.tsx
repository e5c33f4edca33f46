// What the screen makes of each outcome. The outcomes themselves are tested against the real host.
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PackageCard } from '@/components/packages/PackageCard';
import { download, fetchCatalogue } from '@/lib/packages/client';
import { PackageFailure, Unreachable } from '@/lib/packages/failure';
import { refreshCatalogue, useCatalogue, usePackages } from '@/store/packages';

jest.mock('@/lib/packages/client');
jest.mock('@/platform/package-host', () => ({ packageHost() {}, isOnline: async () => true }));
jest.mock('@/platform/package-disk', () => ({ packageDisk: { list: async () => [] } }));

const entry = {
  id: 'zsh',
  name: 'zsh',
  version: '5.9',
  sizeBytes: 820_732,
  sha256: 'a'.repeat(64),
  url: 'zsh.tgz',
};
const press = (label) => act(async () => void fireEvent.press(screen.getByLabelText(label)));

test('a download shows its percentage, a failure its reason and Retry, and an unreachable host changes nothing', async () => {
  let fail;
  fetchCatalogue.mockResolvedValue([entry]);
  download.mockImplementation((_host, _entry, onProgress) => {
    onProgress(0.42);
    return new Promise((_, reject) => (fail = reject));
  });
  render(<PackageCard id="zsh" entry={entry} />);
  expect(screen.getByText('5.9 · 821 KB')).toBeTruthy();
  await press('Install zsh');
  expect(screen.getByText('Downloading 42%')).toBeTruthy();
  await act(async () => fail(new PackageFailure('The host refused (HTTP 503).')));
  expect(screen.getByText('Failed')).toBeTruthy();

  fetchCatalogue.mockRejectedValue(new Unreachable());
  await press('Retry zsh');
  expect(usePackages.getState().notice).toBe('Connect to download packages');
  expect(screen.getByText('The host refused (HTTP 503).')).toBeTruthy();

  await act(refreshCatalogue);
  expect(useCatalogue.getState().entries).toEqual([entry]);
});
