import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { setPreferences, usePreferences } from '../me/preferences';
import { Row, SwitchRow } from '../ui';
import { useText } from './i18n';
import { ShortcutSheet } from './ShortcutSheet.web';
import { useAlerts } from './useAlerts.web';
import { useShortcutKeys } from './useShortcutKeys.web';

const useHelpOpen = create(() => false);

const openHelp = (): void => useHelpOpen.setState(true);
const closeHelp = (): void => useHelpOpen.setState(false);

/** What the desktop client adds while an agent is signed in. */
export function DesktopExtras(): ReactElement {
  useAlerts();
  useShortcutKeys(openHelp);

  return <ShortcutSheet open={useHelpOpen()} onClose={closeHelp} />;
}

/** The desktop client's rows under Me. */
export function DesktopRows(): ReactElement {
  const t = useText();
  const sound = usePreferences((preferences) => preferences.sound);
  const setSound = (on: boolean): void => setPreferences({ sound: on });

  return (
    <>
      <SwitchRow icon={SpeakerHighIcon} title={t('sound')} value={sound} onChange={setSound} />
      <Row icon={KeyboardIcon} title={t('shortcuts')} onPress={openHelp} />
    </>
  );
}
