import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { withType } from '@/lib/appearance/backgrounds';
import { RANGES } from '@/lib/appearance/settings';
import { changeBackground, pickBackgroundPicture } from '@/store/background';
import { useSettings } from '@/store/settings';

import { ChoiceSetting } from './ChoiceSetting';
import { ColourSetting } from './ColourSetting';
import { RangeSetting } from './RangeSetting';

const TITLES = { solid: 'Solid', gradient: 'Gradient', bitmap: 'Picture' };

export function BackgroundSettings() {
  const background = useSettings((settings) => settings.background);
  const { type, colors, angle, imageUri } = background;
  const setColour = (place: number) => (colour: string) =>
    changeBackground({ colors: Object.assign([...colors], { [place]: colour }) });
  return (
    <RowGroup>
      <ChoiceSetting
        label="Background"
        options={['solid', 'gradient', 'bitmap'] as const}
        value={type}
        titleOf={(option) => TITLES[option]}
        onChange={(option) =>
          option === 'bitmap' && imageUri === null
            ? pickBackgroundPicture()
            : changeBackground(withType(background, option))
        }
      />
      {type !== 'bitmap' && (
        <ColourSetting
          label={type === 'solid' ? 'Colour' : 'First colour'}
          colour={colors[0]}
          onChange={setColour(0)}
        />
      )}
      {type === 'gradient' && (
        <ColourSetting label="Second colour" colour={colors[1]} onChange={setColour(1)} />
      )}
      {type === 'gradient' && (
        <RangeSetting
          label="Angle"
          range={RANGES.angle}
          value={angle}
          describe={(degrees) => `${degrees}°`}
          onChange={(to) => changeBackground({ angle: to })}
        />
      )}
      {(type !== 'solid' || colors.length > 0) && (
        <View className="gap-2 p-3">
          {type === 'bitmap' && (
            <Button icon="image" label="Choose another picture" onPress={pickBackgroundPicture} />
          )}
          <Button
            kind="quiet"
            label="Use the theme's own"
            onPress={() => changeBackground({ type: 'solid', colors: [] })}
          />
          <Text variant="small" tone="muted">
            A background is veiled as far as readable text needs.
          </Text>
        </View>
      )}
    </RowGroup>
  );
}
