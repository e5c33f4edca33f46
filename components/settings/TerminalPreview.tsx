import { Text, View } from 'react-native';

import { FONT_FAMILY } from '@/components/ui/fonts';
import { useAppearance } from '@/store/appearance';
import { useSettings } from '@/store/settings';

const [GREEN, BLUE] = [10, 12];

export function TerminalPreview() {
  const {
    background,
    foreground,
    cursor: cursorColour,
    ansi,
  } = useAppearance((appearance) => appearance.palette);
  const { fontSize, fontWeight, cursor } = useSettings();
  const font = {
    color: foreground,
    fontSize,
    fontFamily: FONT_FAMILY[fontWeight],
    lineHeight: fontSize * 1.35,
  };
  const cursorSize = {
    width: cursor === 'bar' ? 2 : fontSize * 0.6,
    height: cursor === 'underline' ? 2 : font.lineHeight,
  };
  const prompt = <Text style={{ color: ansi[GREEN] }}>~$ </Text>;
  return (
    <View
      accessible
      role="img"
      aria-label="Terminal preview"
      className="gap-2 p-3"
      style={{ backgroundColor: background }}
    >
      <View>
        <Text style={font}>{prompt}ls -F</Text>
        <Text style={font}>
          notes.txt <Text style={{ color: ansi[BLUE] }}>project/</Text>
        </Text>
        <View className="flex-row items-end">
          <Text style={font}>{prompt}</Text>
          <View testID="preview-cursor" style={{ ...cursorSize, backgroundColor: cursorColour }} />
        </View>
      </View>
      <View className="flex-row gap-0.5">
        {ansi.map((colour, index) => (
          <View key={index} className="h-3 flex-1" style={{ backgroundColor: colour }} />
        ))}
      </View>
    </View>
  );
}
