import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/hooks/use-breakpoints';
import { useAppearance } from '@/store/appearance';

import { Button } from './Button';
import { cn } from './cn';
import { IconButton } from './IconButton';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

type Props = {
  title: string;
  onClose: () => void;
  /** Turn off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
};

/** Mount it to show it: from the bottom on a phone, centred on a tablet. Android's back button closes it. */
export function Sheet({ title, onClose, scrolls = true, children }: Props) {
  const { hasTwoPanes } = useBreakpoints();
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = hasTwoPanes ? 0 : bottom;
  const backgroundColor = useAppearance((appearance) => appearance.colours.ground);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <ThemeScope>
        <TapGuard className="flex-1">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={{
              flex: 1,
              pointerEvents: 'box-none',
              justifyContent: hasTwoPanes ? 'center' : 'flex-end',
              marginTop: top + 24,
            }}
          >
            <View
              className={cn(
                'w-full max-w-xl shrink self-center rounded-t-md border border-border',
                hasTwoPanes && 'mb-6 rounded-md',
              )}
              style={{ backgroundColor, paddingBottom: bottomInset }}
            >
              <View className="flex-row items-center border-b border-border py-1 pl-4 pr-1">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {scrolls ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
                  {children}
                </ScrollView>
              ) : (
                children
              )}
            </View>
          </KeyboardAvoidingView>
        </TapGuard>
      </ThemeScope>
    </Modal>
  );
}

type ConfirmProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
};

export function ConfirmSheet(props: ConfirmProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        kind={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button kind="quiet" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
