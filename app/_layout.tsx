import '../global.css';

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '@/components/frame/AppFrame';
import { QuizPrompt } from '@/components/quiz/QuizPrompt';
import { FONT_FILES } from '@/components/ui/fonts';
import { ICON_FONT } from '@/components/ui/Icon';
import { useLaunch } from '@/hooks/use-launch';

void preventAutoHideAsync();

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const isReady = useLaunch() && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
      <QuizPrompt />
    </AppFrame>
  );
}
