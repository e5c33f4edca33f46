import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** A header, a field and a row of buttons need this much, with a few lines left to read. */
const LEAST_ROOM = 260;

/** Whether the keyboard leaves only a strip of the screen, as it does with a phone on its side. */
export function useIsCramped(): boolean {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { height } = useWindowDimensions();
  return keyboardHeight > 0 && height - keyboardHeight < LEAST_ROOM;
}
