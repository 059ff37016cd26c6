import { type ReactNode, useState } from 'react';
import { Modal, Platform, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Hides the modal, then calls `callback`, which must unmount it. */
export type DismissModal = (callback: () => void) => void;

interface Props {
  label: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onRequestClose: () => void;
  children: (dismissModal: DismissModal) => ReactNode;
}

/** The app's only Modal. It is open for as long as it is mounted. */
export default function ModalLayer({ label, onRequestClose, children }: Props) {
  const [onDismiss, setOnDismiss] = useState<() => void>();

  // iOS cannot present a picker, share sheet or Modal until this one has finished closing.
  const dismissModal: DismissModal = callback =>
    Platform.OS === 'ios' ? setOnDismiss(() => callback) : callback();

  return (
    <Modal
      aria-label={label}
      visible={!onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          className="absolute inset-0 bg-black/50"
        />
        {children(dismissModal)}
      </GestureHandlerRootView>
    </Modal>
  );
}
