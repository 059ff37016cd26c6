import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServiceContext } from '../contexts/ServicesContext';

/** Keeps the display on while the screen has focus. A covered screen stays mounted. */
export function useKeepAwake(): void {
  const { display } = useServiceContext().platform;
  useFocusEffect(
    useCallback(() => {
      display.setKeepAwake(true);
      return () => display.setKeepAwake(false);
    }, [display]),
  );
}
