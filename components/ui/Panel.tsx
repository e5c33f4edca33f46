import { Pressable, View, type ViewProps } from 'react-native';

import { cn } from './cn';

type Props = ViewProps & { onPress?: () => void };

/** A flat outlined surface. With `onPress` the whole of it is a button. */
export function Panel({ className, onPress, ...rest }: Props) {
  const classes = cn('gap-2 rounded-md border border-border bg-panel p-3', className);
  if (!onPress) return <View className={classes} {...rest} />;
  return (
    <Pressable role="button" onPress={onPress} className={cn(classes, 'active:border-accent')} {...rest} />
  );
}
