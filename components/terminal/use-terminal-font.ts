import { FONT_FAMILY } from '@/components/ui/fonts';
import { useMostScale, useTextScale } from '@/components/ui/TextScale';
import { useSettings } from '@/store/settings';

/** JetBrains Mono's advance and its line, in ems. */
const CELL_EMS = 0.6;
const ROW_EMS = 1.32;

/** The user's font in dp, with the system's text size already applied. */
export function useTerminalFont() {
  const scale = Math.min(useTextScale().system, useMostScale('bar'));
  const fontSize = useSettings((settings) => Math.round(settings.fontSize * scale));
  const fontFamily = useSettings((settings) => FONT_FAMILY[settings.fontWeight]);
  return { fontSize, fontFamily, rowHeight: Math.round(fontSize * ROW_EMS), advance: fontSize * CELL_EMS };
}
