import type { DocumentPickerAsset } from 'expo-document-picker';

export const SPREADSHEET_TYPES = ['.csv', '.tsv', '.txt', '.xlsx'];

/** In a browser the picker has read the file already, into a data URL. */
export async function readPicked({ uri, base64 = '' }: DocumentPickerAsset): Promise<string> {
  URL.revokeObjectURL(uri);
  return base64.split(',')[1] ?? '';
}
