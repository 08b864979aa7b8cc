import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { UnconfiguredScreen } from './frame/UnconfiguredScreen';
import { Root } from './Root';
import { startApp } from './startApp';
import type { Services } from './sync';

/** Runs the app on the services that an entry point hands in. */
export function start(services: Services): void {
  void preventAutoHideAsync();
  startApp(services);
  registerRootComponent(Root);
}

export function startUnconfigured(): void {
  registerRootComponent(UnconfiguredScreen);
}
