export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface TextFile {
  /** Without the extension. It may hold a customer's name, or any other text. */
  name: string;
  type: keyof typeof FILE_TYPES;
  text: string;
}

const LONGEST_NAME = 60;

export function fileNameOf({ name, type }: TextFile): string {
  const safe = name.match(/[\p{L}\p{N}_]+/gu)?.join('-') ?? 'magpie';
  return `${Array.from(safe).slice(0, LONGEST_NAME).join('')}.${type}`;
}
