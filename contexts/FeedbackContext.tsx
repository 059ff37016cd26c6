import { type ReactNode, createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import ConfirmDialog, { type Confirmation } from '../components/ConfirmDialog';
import OverlayOutlet, { OverlayContext } from '../components/OverlayOutlet';
import ToastView, { type Toast } from '../components/ToastView';
import { useRequiredContext } from './useRequiredContext';

const SHORT_TOAST_MS = 3500;
const LONG_TOAST_MS = 7000;

interface Feedback {
  showToast: (toast: Toast) => void;
  requestConfirmation: (confirmation: Confirmation) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

interface Props {
  children: ReactNode;
}

export function FeedbackProvider({ children }: Props) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const feedback = useMemo(
    () => ({ showToast: setToast, requestConfirmation: setConfirmation }),
    [],
  );

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_TOAST_MS : SHORT_TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const overlay = (
    <>
      {toast && <ToastView {...toast} onClose={() => setToast(null)} />}
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayContext value={{ overlay, topOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        <OverlayOutlet />
      </OverlayContext>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
