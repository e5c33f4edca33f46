import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useToast } from '@/store/toast';

/** Sits over the header, where it hides no content and the keyboard cannot cover it. */
export function Toast() {
  const message = useToast((toast) => toast.message);
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 6 }}>
      <View role="alert" aria-live="polite" className="rounded bg-accent px-4 py-2">
        <Text tone="on-accent" weight="medium">
          {message}
        </Text>
      </View>
    </View>
  );
}
