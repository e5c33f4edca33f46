import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { takeBack } from '@/platform/windows';
import { useIsTakenOver } from '@/store/persisted';

/** Covers a window that may no longer save. Closing it takes the records back. */
export function TakenOver() {
  if (!useIsTakenOver()) return null;
  return (
    <Sheet title="In use in another browser tab" onClose={takeBack}>
      <Text>The app runs in one tab at a time, so that none of your progress is overwritten.</Text>
      <Button kind="primary" label="Use it here" onPress={takeBack} />
    </Sheet>
  );
}
