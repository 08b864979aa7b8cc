import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useCommonText } from '../i18n';
import { Button, toast } from '../ui';
import { useText } from './i18n';

export function CopyButton({ label, value }: { label: string; value: string }): ReactElement {
  const t = useText();
  const common = useCommonText();

  async function copy(): Promise<void> {
    if (await setStringAsync(value)) toast(common('copied'));
    else toast(common('unknownError'), { tone: 'bad' });
  }

  return (
    <Button
      kind="secondary"
      small
      label={common('copy')}
      accessibilityLabel={t('copyOf', { label })}
      onPress={copy}
    />
  );
}
