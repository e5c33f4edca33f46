import { TerminalTabs } from '@/components/terminal/TerminalTabs';
import { Screen } from '@/components/ui/Screen';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function TerminalRoute() {
  return (
    <Screen>
      <TerminalTabs />
    </Screen>
  );
}
