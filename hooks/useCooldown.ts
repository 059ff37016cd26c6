import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from './useAction';

/** For a button whose target changes with each tap, so that a double tap would act on two. */
export function useCooldown(): { isCoolingDown: boolean; startCooldown: () => void } {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
