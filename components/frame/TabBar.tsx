import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/Icon';
import { StatusDot } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/use-breakpoints';

export const TABS: Record<string, { title: string; icon: IconName }> = {
  index: { title: 'Learn', icon: 'school' },
  dictionary: { title: 'Dictionary', icon: 'menu-book' },
  terminal: { title: 'Terminal', icon: 'terminal' },
  weekly: { title: 'Weekly', icon: 'flag' },
  profile: { title: 'Profile', icon: 'person' },
};

/** A tab whose options have a `tabBarBadge` gets a dot, and the badge's text is read out with it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { hasTwoPanes } = useBreakpoints();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-ground"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = TABS[name]!;
        const isActive = index === state.index;
        const news = descriptors[key]?.options.tabBarBadge;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isActive}
            aria-label={news ? `${title}, ${news}` : title}
            onPress={() => navigation.navigate(name)}
            className={cn(
              '-mt-px grow items-center justify-center border-t-2 active:bg-tint',
              hasTwoPanes ? 'min-h-12 flex-row gap-2' : 'min-h-14 gap-0.5',
              isActive ? 'border-accent bg-tint' : 'border-transparent',
            )}
          >
            <View>
              <Icon name={icon} tone={tone} size={22} />
              {!!news && (
                <View className="absolute -right-1.5 top-0">
                  <StatusDot tone="warn" />
                </View>
              )}
            </View>
            {/* Five labels fill a phone's width, so these cannot grow with the system's text size. */}
            <Text
              variant="small"
              tone={tone}
              weight={isActive ? 'bold' : 'regular'}
              maxFontSizeMultiplier={hasTwoPanes ? 1.5 : 1.2}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
