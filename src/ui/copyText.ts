import { setStringAsync } from 'expo-clipboard';
import { commonText } from '../i18n';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast(commonText('copied'));
  else toast(commonText('unknownError'), { tone: 'bad' });
}
