import { useEffect } from 'react';
import { View } from 'react-native';

import { PackageCard } from '@/components/packages/PackageCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { TextScale } from '@/components/ui/TextScale';
import { listPackages } from '@/lib/packages/catalogue';
import { packageSource } from '@/platform/package-host';
import { loadInstalledPackages, refreshCatalogue, useCatalogue, usePackages } from '@/store/packages';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

const SOURCE_NOTES = {
  host: 'Shells and tools for real tabs. Each download is checked against its sha256.',
  carried:
    'No package host is set, so a local adapter stands in for it and serves the packages carried in this build.',
  demo: 'Demo: no package host is set, so a mock adapter serves demo bytes. Nothing installed here can really run.',
};

export default function PackagesScreen() {
  const entries = useCatalogue((catalogue) => catalogue.entries);
  const installedIds = usePackages((packages) => packages.installedIds);
  const notice = usePackages((packages) => packages.notice);
  useEffect(() => void Promise.all([loadInstalledPackages(), refreshCatalogue()]), []);
  const listings = listPackages(entries, installedIds);
  return (
    <Screen
      title="Packages"
      actions={<IconButton icon="refresh" label="Refresh the list" onPress={refreshCatalogue} />}
    >
      {notice !== null && (
        <View className="w-full max-w-3xl self-center px-4 py-2">
          <TextScale place="bar">
            <Notice kind="warning" text={notice} />
          </TextScale>
        </View>
      )}
      <Page className="gap-3">
        <Notice text={SOURCE_NOTES[packageSource()]} />
        {listings.map((listing) => (
          <PackageCard key={listing.id} {...listing} />
        ))}
        {listings.length === 0 && (
          <EmptyState
            icon="inventory-2"
            title="The host offers no packages"
            detail="Refresh the list later."
          />
        )}
      </Page>
    </Screen>
  );
}
