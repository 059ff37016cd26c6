import { ScrollView, View } from 'react-native';
import { touchHandling } from '../theme/layout';
import Button from './Button';
import ModalLayer from './ModalLayer';
import Typography from './Typography';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the dialog has closed. */
  onConfirm: () => void;
}

interface Props extends Confirmation {
  onClose: () => void;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: Props) {
  function closeAndConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      {dismissModal => (
        <View
          className="flex-1 items-center justify-center px-gutter py-16"
          style={touchHandling.childrenOnly}
        >
          <View className="w-full max-w-96 shrink gap-2 rounded-large bg-card p-gutter">
            <ScrollView className="mb-2 grow-0">
              <Typography role="heading" variant="title" className="mb-2">
                {title}
              </Typography>
              <Typography>{message}</Typography>
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => dismissModal(closeAndConfirm)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          </View>
        </View>
      )}
    </ModalLayer>
  );
}
