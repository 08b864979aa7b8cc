import { commonText } from '../i18n';
import { confirm } from '../ui';
import { text } from './i18n';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: text('discard.title'),
    message: text('discard.message'),
    confirmLabel: commonText('discard'),
    cancelLabel: text('discard.keep'),
    destructive: true,
  });
}
