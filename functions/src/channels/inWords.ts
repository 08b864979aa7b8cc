// Stored once and read by the whole team, so each label is in both of the app's languages.
const LABELS = {
  voice: 'Voice message 语音',
  video: 'Video 视频',
  file: 'File 文件',
  location: 'Location 位置',
  link: 'Link 链接',
  miniProgram: 'Mini program 小程序',
  card: 'Card 卡片',
  sticker: 'Sticker 表情',
  photo: 'Photo 图片',
  lostPhoto: 'Photo unavailable 图片无法获取',
  quote: 'Quoting 引用',
  forwarded: 'Forwarded 转发',
  empty: 'Empty message 空消息',
  unknown: 'Unsupported message 不支持的消息',
};

const DEEPEST = 6;

/** Readable text for what a thread cannot draw, with all the detail that came. */
export function inWords(what: keyof typeof LABELS, ...details: (string | undefined)[]): string {
  const lines = new Set(details.map((detail) => detail?.trim()).filter(Boolean));
  return `[${LABELS[what]}] ${[...lines].join('\n')}`.trim();
}

/** Every piece of text in a value whose shape is not known. */
export function textsIn(value: unknown, depth = 0): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || depth === DEEPEST) return [];
  return Object.values(value).flatMap((inner) => textsIn(inner, depth + 1));
}

export function fileSize(bytes: number | string): string | undefined {
  return Number(bytes) > 0 ? `${Math.ceil(Number(bytes) / 1024)} KB` : undefined;
}
