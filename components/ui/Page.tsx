import { createContext, type ReactNode, type RefObject, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

import { cn } from './cn';

/** Left between what is brought into view and the page's edge. */
const MARGIN = 8;

type Part = RefObject<View | null>;

/** Brings a part of the page into view, and keeps it there until the function that it returns is called. */
const Keep = createContext<(part: Part) => () => void>(() => () => {});

/** A screen's scrolling content, held to a readable width. */
export function Page({ className, children }: { className?: string; children: ReactNode }) {
  const { isShort } = useBreakpoints();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });
  const kept = useRef<Part>(undefined);

  const reveal = useCallback(() => {
    kept.current?.current?.measureLayout(content.current!, (_x, y, _width, partHeight) => {
      const { top, height } = view.current;
      if (height === 0) return;
      // As little as shows all of it. If it is too tall for that, its start.
      const to = Math.min(y - MARGIN, Math.max(top, y + partHeight + MARGIN - height));
      if (to !== top) scroller.current?.scrollTo({ y: Math.max(0, to), animated: false });
    });
  }, []);
  const keep = useCallback(
    (part: Part) => {
      kept.current = part;
      reveal();
      return () => void (kept.current === part && (kept.current = undefined));
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      className="flex-1"
    >
      <View
        ref={content}
        collapsable={false}
        className={cn('w-full max-w-3xl gap-5 self-center p-4', isShort && 'py-3', className)}
      >
        <Keep value={keep}>{children}</Keep>
      </View>
    </ScrollView>
  );
}

type Props = {
  /** While this is truthy. The page also scrolls each time it changes. */
  when: unknown;
  className?: string;
  children: ReactNode;
};

/** A part of a `Page` that stays in sight as the keyboard opens or the phone turns. */
export function KeepInView({ when, className, children }: Props) {
  const keep = use(Keep);
  const part = useRef<View>(null);
  useEffect(() => (when ? keep(part) : undefined), [when, keep]);
  return (
    <View ref={part} collapsable={false} className={className}>
      {children}
    </View>
  );
}
