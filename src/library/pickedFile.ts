import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Android's file providers each have their own name for CSV.
export const SPREADSHEET_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Gives the file as base64, and removes the picker's copy of it. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<string> {
  const copy = new File(uri);
  return copy.base64().finally(() => copy.delete());
}
