import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Lamp } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import { TextScale } from '@/components/ui/TextScale';
import { useBreakpoints } from '@/hooks/use-breakpoints';

export const TABS: Record<string, { title: string; icon: IconName }> = {
  index: { title: 'Learn', icon: 'school' },
  dictionary: { title: 'Dictionary', icon: 'menu-book' },
  terminal: { title: 'Terminal', icon: 'terminal' },
  weekly: { title: 'Weekly', icon: 'flag' },
  profile: { title: 'Profile', icon: 'person' },
};

/** Icon over label on a phone, icon beside label on a tablet, and a rail of icons on a phone's side. */
const LAYOUTS = {
  stacked: { bar: 'flex-row border-t', tab: '-mt-px min-h-14 gap-0.5 border-t-2' },
  beside: { bar: 'flex-row border-t', tab: '-mt-px min-h-12 flex-row gap-2 border-t-2' },
  rail: { bar: 'border-r', tab: '-mr-px min-h-11 w-14 border-r-2' },
};

/** A tab whose options have a `tabBarBadge` gets a dot, and the badge's text is read out with it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { isWide, isSideways } = useBreakpoints();
  const layout = LAYOUTS[isSideways ? 'rail' : isWide ? 'beside' : 'stacked'];
  return (
    <View
      role="tablist"
      className={cn('border-border bg-ground', layout.bar)}
      style={{
        paddingTop: isSideways ? insets.top : 0,
        paddingRight: isSideways ? 0 : insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <TextScale place="strip">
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
                'grow items-center justify-center active:bg-tint',
                layout.tab,
                isActive ? 'border-accent bg-tint' : 'border-transparent',
              )}
            >
              <View>
                <Icon name={icon} tone={tone} size={22} />
                {!!news && (
                  <View className="absolute -right-1 -top-0.5">
                    <Lamp tone="warn" />
                  </View>
                )}
              </View>
              {!isSideways && (
                <Text variant="small" tone={tone} weight={isActive ? 'bold' : 'regular'}>
                  {title}
                </Text>
              )}
            </Pressable>
          );
        })}
      </TextScale>
    </View>
  );
}
