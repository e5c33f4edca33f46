import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/hooks/use-breakpoints';
import { useIsCramped } from '@/hooks/use-is-cramped';

import { Backdrop } from './Backdrop';
import { ButtonBar } from './ButtonBar';
import { cn } from './cn';
import { IconButton } from './IconButton';
import { StorageNotices } from './StorageNotices';
import { Text } from './Text';
import { TextScale } from './TextScale';

/** A screen opened by a link has nothing behind it, so back leads home. */
const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

type Props = {
  /** With no title there is no header. */
  title?: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** The content of a `ButtonBar`. */
  footer?: ReactNode;
  children: ReactNode;
};

function Header({ title, actions, isTab }: Pick<Props, 'title' | 'actions'> & { isTab: boolean }) {
  const { isShort } = useBreakpoints();
  return (
    <View
      className={cn(
        'flex-row items-center border-b border-border pr-1',
        isShort ? 'min-h-11' : 'min-h-[52px]',
        isTab ? 'pl-4' : 'pl-1',
      )}
    >
      {!isTab && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'heading'}
        numberOfLines={isShort ? 1 : 2}
        className="flex-1 pr-2"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The frame of every route: background, insets, header, and room for the keyboard. */
export function Screen({ title, actions, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const { isSideways } = useBreakpoints();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  // The tab bar covers the inset of its own edge. An open keyboard covers the bottom one.
  const { top, right } = insets;
  const left = isTab && isSideways ? 0 : insets.left;
  const bottom = isTab && !isSideways ? 0 : insets.bottom;
  const isCramped = useIsCramped();
  return (
    <View className="flex-1 bg-ground">
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <TextScale place="bar">
            {title !== undefined && !isCramped && <Header {...{ title, actions, isTab }} />}
            <StorageNotices />
          </TextScale>
          <View className="flex-1">{children}</View>
          {footer && <ButtonBar>{footer}</ButtonBar>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
