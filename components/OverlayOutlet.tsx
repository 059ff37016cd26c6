import { type ReactNode, createContext, useContext, useEffect, useId } from 'react';

interface OverlayState {
  /** The current toast and dialog. */
  overlay: ReactNode;
  topOutletId: string | undefined;
  /** Returns a function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

export const OverlayContext = createContext<OverlayState>({
  overlay: null,
  topOutletId: undefined,
  registerOutlet: () => () => {},
});

/**
 * A Modal covers everything outside it, so the app's root and every Modal have an outlet.
 * The one mounted last shows the overlay.
 */
export default function OverlayOutlet() {
  const outletId = useId();
  const { overlay, topOutletId, registerOutlet } = useContext(OverlayContext);

  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet]);

  return outletId === topOutletId ? overlay : null;
}
