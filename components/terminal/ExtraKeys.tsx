import { memo, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { useFirstFew } from '@/hooks/use-first-few';
import type { TerminalInput } from '@/lib/terminal/input/terminal-input';
import { haptics } from '@/platform/haptics';

import { ExtraKey } from './ExtraKey';
import { FIRST_PAGE_IN_ONE_LINE, FIRST_PAGE_IN_TWO_LINES, FURTHER_PAGES } from './key-pages';

/** Ten keys of thumb size fit in one line from here. It is the pane's width, which may be half the screen. */
const ONE_LINE_FROM = 560;
const DOTS_WIDTH = 44;

/** `onSticky` runs when Ctrl or Alt is tapped, since a letter must follow. */
export const ExtraKeys = memo(function ExtraKeys(props: { input: TerminalInput; onSticky: () => void }) {
  const { input, onSticky } = props;
  const sticky = useSyncExternalStore(input.changes.add, () => input.sticky);
  const pager = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [page, setPage] = useState(0);
  const width = Math.floor(barWidth - DOTS_WIDTH);
  const isOneLine = barWidth >= ONE_LINE_FROM;
  const pages = [isOneLine ? FIRST_PAGE_IN_ONE_LINE : FIRST_PAGE_IN_TWO_LINES, ...FURTHER_PAGES];
  const drawnPages = useFirstFew(pages, 1);
  // A new width starts from the first page. The dots are set too, since that may cause no scroll event.
  useEffect(() => {
    pager.current?.scrollTo({ x: 0, animated: false });
    setPage(0);
  }, [width]);

  function turnPage() {
    haptics.tap();
    pager.current?.scrollTo({ x: ((page + 1) % pages.length) * width, animated: false });
  }

  return (
    <View
      className="flex-row bg-ground"
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        style={{ flexGrow: 0, width: Math.max(0, width) }}
      >
        {width > 0 &&
          drawnPages.map((keys, index) => (
            <View key={index} className="gap-1 pb-1 pl-1" style={{ width }}>
              {(isOneLine ? [keys] : [keys.slice(0, keys.length / 2), keys.slice(keys.length / 2)]).map(
                (line) => (
                  <View key={line[0]!.label} className="flex-row gap-1">
                    {line.map((key) => (
                      <ExtraKey
                        key={key.label}
                        definition={key}
                        hold={'sticky' in key ? sticky[key.sticky] : undefined}
                        {...{ input, onSticky }}
                      />
                    ))}
                  </View>
                ),
              )}
            </View>
          ))}
      </ScrollView>
      <Pressable
        role="button"
        aria-label={`More keys, page ${page + 1} of ${pages.length}`}
        onPress={turnPage}
        className="mb-1 min-h-11 flex-row items-center justify-center gap-[3px] rounded active:bg-tint"
        style={{ width: DOTS_WIDTH }}
      >
        {pages.map((_, index) => (
          <View
            key={index}
            className={cn(
              'h-1.5 w-1.5 rounded-full border',
              index === page ? 'border-accent bg-accent' : 'border-muted',
            )}
          />
        ))}
      </Pressable>
    </View>
  );
});
