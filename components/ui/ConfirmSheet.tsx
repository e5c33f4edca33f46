import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
};

export function ConfirmSheet(props: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;

  function confirm() {
    onClose();
    onConfirm();
  }
  const buttons = (
    <>
      <Button kind="quiet" label={cancelLabel} className="grow" onPress={onClose} />
      <Button
        kind={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        className="grow"
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <Text>{message}</Text>
    </Sheet>
  );
}
