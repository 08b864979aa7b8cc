import * as v from 'valibot';
import { LIMITS } from '../../../../domain/limits';
import { splitText } from '../../../../domain/splitText';
import type { Inbound, InboundContent } from '../../ingest/inbound';
import { fileSize, inWords, textsIn } from '../inWords';

// QQ adds and drops fields between versions, so one of the wrong shape reads as missing.
const Text = v.fallback(v.string(), '');

function listOf<Item extends v.GenericSchema>(
  item: Item,
): v.GenericSchema<unknown, v.InferOutput<Item>[]> {
  return v.fallback(v.array(item), []);
}

const Attachment = v.object({
  url: Text,
  filename: Text,
  content_type: Text,
  size: v.fallback(v.union([v.number(), v.string()]), 0),
  voice_wav_url: Text,
  asr_refer_text: Text,
});
type Attachment = v.InferOutput<typeof Attachment>;

const Element = v.object({
  content: Text,
  attachments: listOf(Attachment),
  ark_data: v.optional(v.unknown()),
});
type Element = v.InferOutput<typeof Element>;

const SingleChatMessage = v.object({
  ...Element.entries,
  id: v.pipe(v.string(), v.nonEmpty()),
  author: v.object({ user_openid: v.pipe(v.string(), v.nonEmpty()), username: Text, avatar: Text }),
  message_type: v.fallback(v.number(), 0),
  msg_elements: listOf(Element),
});
type SingleChatMessage = v.InferOutput<typeof SingleChatMessage>;

const PLAIN = 0;
const CARD = 3;
const QUOTE = 103;

const FACE = /<faceType=\d+,faceId="[^"<]*",ext="([^"<]*)">/g;
const FaceName = v.pipe(v.string(), v.parseJson(), v.object({ text: v.string() }));

/** A face without a name goes with an image, which then shows it. */
function withFaceNames(content: string, nameless: string): string {
  return content.replace(FACE, (_tag, ext: string) => {
    const face = v.safeParse(FaceName, Buffer.from(ext, 'base64').toString());
    const name = face.success ? face.output.text.replace(/^[[/]|\]$/g, '') : '';
    return name ? `[${name}]` : nameless;
  });
}

/** QQ leaves the scheme out at times, and its own hosts all answer on HTTPS. */
function linkOf(url: string): string {
  if (url && !/^[a-z]+:\/\//i.test(url)) return `https://${url.replace(/^\/\//, '')}`;
  return url.replace(/^http:(?=\/\/[\w.-]+\.(qq\.com|qq\.com\.cn|qpic\.cn)\/)/, 'https:');
}

function isImage({ url, content_type: type, filename }: Attachment): boolean {
  return (
    url !== '' && (type ? type.startsWith('image') : /\.(jpe?g|png|gif|webp)$/i.test(filename))
  );
}

function attachmentInWords(attachment: Attachment): string {
  const { content_type: type, filename, size, asr_refer_text: transcript } = attachment;
  const link = linkOf(attachment.voice_wav_url || attachment.url);
  if (type === 'voice') return inWords('voice', transcript, link);
  if (isImage(attachment)) return inWords('photo', link);
  return inWords(type.startsWith('video') ? 'video' : 'file', filename, fileSize(size), link);
}

function linesOf({ content, attachments, ark_data }: Element, drawn: Attachment[] = []): string[] {
  return [
    withFaceNames(content, attachments.some(isImage) ? '' : inWords('sticker')).trim(),
    ark_data ? inWords('card', ...textsIn(ark_data)) : '',
    ...attachments.filter((one) => !drawn.includes(one)).map(attachmentInWords),
  ];
}

function contentsOf(message: SingleChatMessage): InboundContent[] {
  const { message_type: type, msg_elements: elements } = message;
  const images = message.attachments.filter(isImage);
  const context = elements.map((one) =>
    inWords(type === QUOTE ? 'quote' : 'forwarded', ...linesOf(one)),
  );
  const text = [...context, ...linesOf(message, images)].filter(Boolean).join('\n');
  if (!text && images.length === 0) {
    const what = type === PLAIN ? 'empty' : type === CARD ? 'card' : 'unknown';
    return [{ kind: 'text', text: inWords(what) }];
  }
  return [
    // A forwarded chat can be longer than one message may be.
    ...splitText(text, LIMITS.inboundText).map((part) => ({ kind: 'text', text: part }) as const),
    ...images.map(({ url }) => ({ kind: 'image', source: linkOf(url) }) as const),
  ];
}

/** The messages in a `C2C_MESSAGE_CREATE` event: its text, then each image. */
export function toInbound(event: unknown): Omit<Inbound, 'channel'>[] {
  const parsed = v.safeParse(SingleChatMessage, event);
  if (!parsed.success) return [];
  const { id, author } = parsed.output;
  return contentsOf(parsed.output).map((content, part) => ({
    channelUserId: author.user_openid,
    channelMessageId: id,
    part,
    displayName: author.username,
    avatarUrl: /^https:\/\/\S{1,2000}$/.exec(linkOf(author.avatar))?.[0],
    content,
  }));
}
