import type { ReactElement } from 'react';
import { useCommonText } from '../i18n';
import { Button } from '../ui';
import { copyText } from '../ui/copyText';
import { useText } from './i18n';

export function CopyButton({ label, value }: { label: string; value: string }): ReactElement {
  const t = useText();
  const common = useCommonText();

  return (
    <Button
      kind="secondary"
      small
      label={common('copy')}
      accessibilityLabel={t('copyOf', { label })}
      onPress={() => copyText(value)}
    />
  );
}
