export { deleteEntry, saveEntry } from './editEntry';
export { importEntries, previewImport } from './importFile';
