import { ENTRY_FIELDS, type EntryField, type EntryKind } from '../../../domain/library';
import { fold } from '../../../domain/tokens';

export interface Header {
  /** The index of the header row. */
  index: number;
  /** Each column's place in a row, or -1 for a category that the file lacks. */
  places: [EntryField, number][];
}

const CONTENT = [
  'content',
  'reply',
  'response',
  'answer',
  'message',
  '内容',
  '回复内容',
  '回复',
  '答案',
  '回答',
  '文本',
];

/** What people call each column, the surest name first. */
const NAMES: Record<EntryField, string[]> = {
  shortcut: [
    'shortcut',
    'shortcode',
    'keyword',
    '快捷词',
    '快捷码',
    '快捷键',
    '快捷方式',
    '快捷指令',
    '简码',
    '缩写',
    '关键词',
  ],
  text: [
    'text',
    ...CONTENT,
    'phrase',
    'body',
    '正文',
    '话术',
    '常用语',
    '快捷回复',
    '快捷短语',
    '短语',
  ],
  title: ['title', 'question', 'subject', '标题', '问题', '主题'],
  body: ['body', '正文', ...CONTENT, 'text'],
  category: ['category', 'group', 'folder', '分类', '类别', '分组'],
};

const ROWS_SEARCHED = 50;

/** "Short_Code", "Text *" and "标题（必填）" lose everything but the name. */
function bareName(cell: string): string {
  return fold(cell).replace(/\(.*|[\s_*:#-]/g, '');
}

export function findHeader(rows: string[][], kind: EntryKind): Header | null {
  for (const [index, row] of rows.slice(0, ROWS_SEARCHED).entries()) {
    const names = row.map(bareName);
    const places = ENTRY_FIELDS[kind].map((column): [EntryField, number] => [
      column,
      NAMES[column].map((name) => names.indexOf(name)).find((place) => place >= 0) ?? -1,
    ]);
    if (places.every(([column, place]) => place >= 0 || column === 'category')) {
      return { index, places };
    }
  }
  return null;
}
