import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '@/components/ui/Icon';
import { Lamp } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import type { ShellStatus } from '@/lib/terminal/virtual-shell';
import { ptyProvider } from '@/platform/pty';

type Props = { isReal: boolean; status?: ShellStatus; hasExited: boolean };

function describe({ isReal, status, hasExited }: Props) {
  if (hasExited) return { label: 'Exited', tone: 'muted' } as const;
  if (isReal) return { label: 'Live', tone: 'good' } as const;
  return status?.mode === 'running'
    ? ({ label: 'Running', tone: 'warn' } as const)
    : ({ label: 'Ready', tone: 'good' } as const);
}

/** Where the shell is and what it is doing. It gives its room to the buffer while the keyboard is up. */
export function ContextLine(props: Props) {
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardUp) return null;
  const { label, tone } = describe(props);
  const realPlace =
    ptyProvider().kind === 'native' ? "On this device, in the app's home" : 'Echo stand-in, not a shell';
  return (
    <View className="flex-row items-center gap-1.5 border-b border-border bg-panel px-2 py-0.5">
      <Icon name={props.isReal ? 'smartphone' : 'folder'} size={14} />
      <Text variant="small" tone="muted" numberOfLines={1} ellipsizeMode="head" className="flex-1">
        {props.isReal ? realPlace : (props.status?.directory ?? 'Sandbox')}
      </Text>
      <Lamp tone={tone} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}
