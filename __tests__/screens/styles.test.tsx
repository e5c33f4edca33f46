// A browser reads our classes as CSS. Android gets only what NativeWind can turn into style objects.
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { Dimensions, ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useAppearance } from '@/store/appearance';
import { changeSettings, useSettings } from '@/store/settings';

import { compiledStyles } from './native-styles';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The icon font arrives after the first render.
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const show = (element) => render(element, { wrapper: ThemeScope });
const colours = () => useAppearance.getState().colours;

test('every class in a className has a style on Android', () => {
  const sources = ['app', 'components']
    .flatMap((folder) => fs.readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => fs.readFileSync(file, 'utf8'));
  const lists = sources.flatMap((source) => source.match(/(?<=[cC]lassName=(?:"|\{cn\(\s*'))[^"']+/g) ?? []);
  const classes = [...new Set(lists.flatMap((list) => list.split(' ')))].filter(
    (name) => !/^web:/.test(name),
  );
  expect(classes.length).toBeGreaterThan(100);
  expect(classes.filter((name) => !compiledStyles.rules[name]?.n)).toEqual([]);
});

test('classes take the colours of the theme, translucent ones too, and follow a change of it', async () => {
  await act(() => useSettings.hydrated);
  show(<Button label="Go" />);
  const button = screen.getByLabelText('Go');
  const before = colours();
  expect(button).toHaveStyle({ minHeight: 44, borderColor: before.accent, backgroundColor: before.tint });
  await act(async () => changeSettings({ theme: 'Paper' }));
  expect(colours().tint).not.toBe(before.tint);
  expect(button).toHaveStyle({ borderColor: colours().accent, backgroundColor: colours().tint });
});

test('a button shows that it is pressed, and still acts', () => {
  const onPress = jest.fn();
  show(<Button label="Go" onPress={onPress} />);
  const button = screen.getByLabelText('Go');
  fireEvent(button, 'pressIn');
  expect(button.props.style.opacity).toBeCloseTo(0.7);
  fireEvent(button, 'pressOut');
  fireEvent.press(button);
  expect(button.props.style.opacity).toBeUndefined();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('inside a sheet, classes and inline styles both apply', () => {
  show(
    <Sheet title="Title" onClose={() => {}}>
      <Text className="text-center">Words</Text>
      <TextField label="Field" />
      <Button kind="primary" label="Go" />
    </Sheet>,
  );
  expect(screen.getByText('Words')).toHaveStyle({
    textAlign: 'center',
    lineHeight: 22,
    color: colours().text,
  });
  expect(screen.getByLabelText('Field')).toHaveStyle({
    flexGrow: 1,
    minHeight: 44,
    fontFamily: 'mono-regular',
  });
  expect(screen.getByLabelText('Go')).toHaveStyle({ backgroundColor: colours().accent });
  expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle).toMatchObject({ padding: 16 });
});

test('with large system text, a bar holds its line height as well as its letters', () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 360, height: 740, fontScale: 2 } });
  show(
    <>
      <Text>Content</Text>
      <ButtonBar>
        <Button label="Go" />
      </ButtonBar>
    </>,
  );
  expect(screen.getByText('Content')).toHaveProp('allowFontScaling', true);
  expect(screen.getByText('Go')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Go')).toHaveStyle({ fontSize: 14 * 1.3, lineHeight: 22 * 1.3 });
  act(() => Dimensions.set({ window }));
});
