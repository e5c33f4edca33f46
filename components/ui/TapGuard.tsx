import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

/** The second half of a double tap comes within this time. */
const DOUBLE_TAP_MS = 350;

/** For buttons that appear where another was just tapped: they take no touch at first. */
export function TapGuard({ className, children }: { className?: string; children: ReactNode }) {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className={className} pointerEvents={isNew ? 'none' : 'auto'}>
      {children}
    </View>
  );
}
