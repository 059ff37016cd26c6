import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a sheet's close handler, which asks first if there are unsaved edits. */
export function useSheetDiscardGuard(isDirty: boolean, onClose: () => void): () => void {
  const { requestConfirmation } = useFeedback();
  return isDirty
    ? () => requestConfirmation({ ...DISCARD_CONFIRMATION, onConfirm: onClose })
    : onClose;
}

/**
 * Asks before the screen is left with unsaved edits, by any route.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useScreenDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const continueNavigation = () => navigation.dispatch(data.action);
    if (isLeavingRef.current) {
      continueNavigation();
    } else {
      requestConfirmation({ ...DISCARD_CONFIRMATION, onConfirm: continueNavigation });
    }
  });

  return () => {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigation.goBack();
    }
  };
}
