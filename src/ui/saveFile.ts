import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, fileNameOf, type TextFile } from './textFile';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** The receiving app may read a file after the sheet has closed, so it is deleted only later. */
export function discardSavedFiles(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** Offers a file to the system's share sheet, which can also save it. */
export async function saveFile(textFile: TextFile): Promise<void> {
  discardSavedFiles();
  const file = new File(exportsFolder(), fileNameOf(textFile));
  file.create({ intermediates: true });
  file.write(textFile.text);
  await shareAsync(file.uri, FILE_TYPES[textFile.type]);
}
