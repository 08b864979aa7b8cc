import { commonText } from '../i18n';
import { confirm } from '../ui';
import { text } from './i18n';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: text('unsent.discardTitle'),
    message: text('unsent.discardMessage'),
    confirmLabel: commonText('discard'),
    destructive: true,
  });
}
