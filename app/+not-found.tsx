import { NotFound } from '@/components/frame/NotFound';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function NotFoundScreen() {
  return <NotFound />;
}
