import { Screen } from '@/components/ui/Screen';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function Tab() {
  return <Screen title="weekly">{null}</Screen>;
}
