import { useEffect, useState } from 'react';

/** Longer than the gap between the taps of a double tap. */
const COOLDOWN_MS = 400;

/** For a button whose target changes with each tap, so that a double tap would act on two. */
export function useCooldown(): { isCoolingDown: boolean; startCooldown: () => void } {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
