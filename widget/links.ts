// ASCII only, as Chinese text follows an address with no space. Closing punctuation is left out.
const LINK = /(https?:\/\/[!#-;=?-~]*[\w/#=&%+~-])/i;

/** The text in pieces, of which every second one is an http(s) address. */
export function splitAtLinks(text: string): string[] {
  return text.split(LINK);
}
