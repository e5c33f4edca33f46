import { Tabs } from 'expo-router';

import { TabBar, TABS } from '@/components/frame/TabBar';
import { TabScene } from '@/components/frame/TabScene';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TABS).map(([name, { title }]) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
