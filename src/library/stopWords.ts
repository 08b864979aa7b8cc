import type { Piece } from '../../domain/tokens';

const ENGLISH = new Set(
  `about after again all already also and any anyone anything are back because been before but can
  could did didn does doesn don for from get going good got great had has hasn have haven hello help
  her here hey him his how into isn its just know let like many may more much need not now okay one
  only our out please really see she should some sorry still tell than thank thanks that the their
  them then there these they this today too very want was way were what when where which who why will
  with won would yes yet you your`.split(/\s+/),
);

const CHINESE =
  /你好|您好|请问|谢谢|麻烦|可以|什么|怎么|如何|一下|一个|已经|没有|现在|今天|时候|需要|知道|这个|那个|这样|还是|[的了吗呢吧啊呀哦嗯么我你您他她们是在这那很也就都和把给请想]/g;

export function isStopWord({ kind, text }: Piece): boolean {
  return kind === 'word' && ENGLISH.has(text);
}

/** Blanks the Chinese words that every message has, whatever it is about. */
export function withoutFillers(text: string): string {
  return text.replace(CHINESE, ' ');
}
