import { getDocumentAsync } from 'expo-document-picker';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusals';
import { readPicked, SPREADSHEET_TYPES } from './pickedFile';

export interface Spreadsheet {
  name: string;
  fileBase64: string;
}

/** Null if the agent picks nothing. */
export async function pickSpreadsheet(): Promise<Spreadsheet | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES, base64: true });
  const [asset] = assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > LIMITS.importBytes) throw new Refusal('fileTooLarge');
  return { name: asset.name, fileBase64: await readPicked(asset) };
}
