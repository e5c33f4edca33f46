import { Text, View } from 'react-native';

import { useTerminalFont } from '@/components/terminal/use-terminal-font';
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
  const cursor = useSettings((settings) => settings.cursor);
  const { fontSize, fontFamily, rowHeight, advance } = useTerminalFont();
  const font = {
    allowFontScaling: false,
    style: { color: foreground, fontSize, fontFamily, lineHeight: rowHeight },
  };
  const cursorSize = {
    width: cursor === 'bar' ? 2 : advance,
    height: cursor === 'underline' ? 2 : rowHeight,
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
        <Text {...font}>{prompt}ls -F</Text>
        <Text {...font}>
          notes.txt <Text style={{ color: ansi[BLUE] }}>project/</Text>
        </Text>
        <View className="flex-row items-end">
          <Text {...font}>{prompt}</Text>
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
