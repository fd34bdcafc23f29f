import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatestRef } from './useLatestRef';

/** Handles Android's Back while the caller is mounted. The handler that mounted last has priority. */
export function useBackHandler(onBackPress: () => void): void {
  const onBackPressRef = useLatestRef(onBackPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [onBackPressRef]);
}
