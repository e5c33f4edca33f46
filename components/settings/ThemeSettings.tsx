import { RowGroup } from '@/components/ui/Row';
import { RANGES } from '@/lib/appearance/settings';
import { type ThemeName, THEMES } from '@/lib/appearance/themes';
import { changeSettings, useSettings } from '@/store/settings';

import { ChoiceSetting } from './ChoiceSetting';
import { RangeSetting } from './RangeSetting';

const asPercent = (fraction: number) => `${Math.round(fraction * 100)}%`;

export function ThemeSettings() {
  const settings = useSettings();
  return (
    <RowGroup>
      <ChoiceSetting
        label="App theme"
        options={Object.keys(THEMES) as ThemeName[]}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <RangeSetting
        label="Brightness"
        range={RANGES.brightness}
        value={settings.brightness}
        describe={asPercent}
        onChange={(brightness) => changeSettings({ brightness })}
      />
      <RangeSetting
        label="Contrast"
        range={RANGES.contrast}
        value={settings.contrast}
        describe={asPercent}
        onChange={(contrast) => changeSettings({ contrast })}
      />
    </RowGroup>
  );
}
