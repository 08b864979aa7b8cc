import { FILE_TYPES, fileNameOf, type TextFile } from './textFile';

let lastUrl = '';

export function discardSavedFiles(): void {
  URL.revokeObjectURL(lastUrl);
}

/** Hands a file to the browser's downloads. */
export function saveFile(textFile: TextFile): Promise<void> {
  discardSavedFiles();
  const type = FILE_TYPES[textFile.type].mimeType;
  lastUrl = URL.createObjectURL(new Blob([textFile.text], { type }));
  const link = document.createElement('a');
  link.href = lastUrl;
  link.download = fileNameOf(textFile);
  link.click();
  return Promise.resolve();
}
