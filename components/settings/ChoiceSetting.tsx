import type { ComponentProps } from 'react';

import { Choices } from '@/components/ui/Choices';

import { Setting } from './Setting';

export function ChoiceSetting<T extends string>(props: ComponentProps<typeof Choices<T>>) {
  return (
    <Setting label={props.label}>
      <Choices {...props} />
    </Setting>
  );
}
