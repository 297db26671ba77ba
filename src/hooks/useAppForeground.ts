import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` whenever the user returns to the app. */
export function useAppForeground(onForeground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}
