import { Appearance } from 'react-native';
import type { Language } from '../i18n';
import type { Scheme } from '../ui/tokens';

export interface Look {
  scheme: Scheme;
  followsDevice: boolean;
  language: Language;
}

/** Makes what the system draws, such as date pickers, match the app. */
export function informPlatform({ scheme, followsDevice }: Look): void {
  Appearance.setColorScheme(followsDevice ? 'unspecified' : scheme);
}
