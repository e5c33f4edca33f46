import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAppearance } from '@/store/appearance';

import { cn } from './cn';
import { FONT_FAMILY } from './fonts';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** Everything typed in this app is a command or a name, so the keyboard corrects nothing. */
export function TextField({
  label,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const { text, muted, accent } = useAppearance((appearance) => appearance.colours);
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View className={cn('gap-1', className)}>
      <View
        className={cn(
          'flex-row items-center gap-2 rounded border bg-well pl-3',
          error ? 'border-bad' : hasFocus ? 'border-accent' : 'border-border',
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          placeholderTextColor={muted}
          cursorColor={accent}
          className="min-h-11 min-w-0 flex-1 py-2.5 pl-0 pr-3 web:outline-none"
          style={{ color: text, fontFamily: FONT_FAMILY.regular, fontSize: 15 }}
          onFocus={(event) => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="small" tone="bad">
          {error}
        </Text>
      )}
    </View>
  );
}
