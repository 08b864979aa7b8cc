import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useSplashHidden(ready = true): void {
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
}
