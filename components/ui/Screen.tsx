import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { type ReactNode, type Ref, use } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCramped } from '@/hooks/use-is-cramped';

import { Backdrop } from './Backdrop';
import { cn } from './cn';
import { IconButton } from './IconButton';
import { StorageNotices } from './StorageNotices';
import { Text } from './Text';

/** A screen opened by a link has nothing behind it, so back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

type Props = {
  /** With no title there is no header. */
  title?: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every route: background, insets, header, and room for the keyboard. */
export function Screen({ title, actions, footer, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  // The tab bar covers the bottom inset, and so does an open keyboard.
  const bottomInset = isTab ? 0 : bottom;
  const isCramped = useIsCramped();
  return (
    <View className="flex-1 bg-ground">
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingBottom: bottomInset, paddingLeft: left, paddingRight: right }}
        >
          {title !== undefined && !isCramped && (
            <View
              className={cn(
                'min-h-[52px] flex-row items-center border-b border-border pr-1',
                isTab ? 'pl-4' : 'pl-1',
              )}
            >
              {!isTab && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
              <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2} className="flex-1">
                {title}
              </Text>
              {actions}
            </View>
          )}
          <StorageNotices />
          <View className="flex-1">{children}</View>
          {footer && (
            <View className="border-t border-border bg-panel">
              <View className="w-full max-w-3xl gap-2 self-center px-4 py-3">{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content, held to a readable width. */
export function Page({
  className,
  children,
  ref,
}: {
  className?: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}) {
  return (
    <ScrollView ref={ref} tabIndex={0} keyboardShouldPersistTaps="handled" className="flex-1">
      <View className={cn('w-full max-w-3xl gap-5 self-center p-4', className)}>{children}</View>
    </ScrollView>
  );
}
