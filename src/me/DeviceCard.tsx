import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactElement } from 'react';
import { DesktopRows } from '../desktop/DesktopExtras';
import { NotificationsRow } from '../push/NotificationsRow';
import { Card, choose, Row } from '../ui';
import { useText } from './i18n';
import { LANGUAGE_CHOICES, setPreferences, THEME_CHOICES, usePreferences } from './preferences';

const SETTINGS = {
  theme: { icon: MoonIcon, choices: THEME_CHOICES },
  language: { icon: TranslateIcon, choices: LANGUAGE_CHOICES },
};

function PreferenceRow({ name }: { name: keyof typeof SETTINGS }): ReactElement {
  const t = useText();
  const selected = usePreferences((preferences) => preferences[name]);
  const { icon, choices } = SETTINGS[name];

  async function change(): Promise<void> {
    const options = choices.map((value) => ({ value, label: t(`choice.${value}`) }));
    const chosen = await choose({ title: t(name), options, selected });
    if (chosen) setPreferences({ [name]: chosen });
  }

  return <Row icon={icon} title={t(name)} value={t(`choice.${selected}`)} onPress={change} />;
}

export function DeviceCard(): ReactElement {
  const t = useText();

  return (
    <Card title={t('device')}>
      <NotificationsRow />
      <PreferenceRow name="theme" />
      <PreferenceRow name="language" />
      <DesktopRows />
    </Card>
  );
}
