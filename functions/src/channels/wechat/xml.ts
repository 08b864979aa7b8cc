import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import { HttpRefusal } from '../../shared/http';

// Values stay strings: a MsgId does not fit a number, and a customer's "007" is not 7.
const parser = new XMLParser({ parseTagValue: false, ignoreDeclaration: true, htmlEntities: true });

const CDATA = /<!\[CDATA\[[^]*?(\]\]>|$)/g;

const Root = v.object({ xml: v.record(v.string(), v.unknown()) });

function rootOf(text: string): unknown {
  const declaresEntities = text.replace(CDATA, '').includes('<!');
  if (declaresEntities || XMLValidator.validate(text) !== true) return null;
  try {
    return parser.parse(text);
  } catch {
    return null;
  }
}

/** The children of WeChat's `<xml>` root. */
export function parseXml(text: string): Record<string, unknown> {
  const root = v.safeParse(Root, rootOf(text));
  if (!root.success) throw new HttpRefusal(400, 'invalid_request', 'The body is not WeChat’s XML');
  return root.output.xml;
}
