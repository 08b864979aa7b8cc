const CREAM = '#f7f0df';
const INK = '#22302a';

function picture(viewBox: string, ...parts: string[]): string {
  return `<svg viewBox="${viewBox}" aria-hidden="true">${parts.join('')}</svg>`;
}

/** Each object is drawn standing on its own origin. */
function at(x: number, y: number, scale: number, object: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${object}</g>`;
}

function shadow(width: number): string {
  return `<ellipse rx="${width}" ry="6" fill="${INK}" opacity=".14"/>`;
}

function leaf(x: number, y: number, turn: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn})">
    <path d="M0 0C8-12 26-12 38 0 26 10 8 10 0 0z" fill="${color}"/>
    <path d="M2 0h28" stroke="${CREAM}" opacity=".5"/></g>`;
}

function cup(glaze: string, tea: string): string {
  return `${shadow(26)}
    <path d="M-32-36c0 20 10 30 20 32v4h24v-4c10-2 20-12 20-32z" fill="${glaze}"/>
    <path d="M32-36c0 20-10 30-20 32v4H4c12-8 18-20 18-36z" fill="${INK}" opacity=".08"/>
    <ellipse cy="-36" rx="32" ry="7" fill="#fffdf7"/><ellipse cy="-35" rx="27" ry="4.5" fill="${tea}"/>`;
}

function teapot(clay: string): string {
  return `${shadow(66)}
    <path d="M52-72c50-16 54 52-2 50" fill="none" stroke="${clay}" stroke-width="11"/>
    <path d="M-52-24c-30-4-26-40-48-56l15-3c16 8 14 22 34 22z" fill="${clay}"/>
    <path d="M-34 0c-40-16-42-70-2-88h72c40 18 38 72-2 88z" fill="${clay}"/>
    <path d="M34 0c40-16 42-70 2-88H26C54-64 50-18 10 0z" fill="${INK}" opacity=".14"/>
    <path d="M-38-88c10-18 66-18 76 0z" fill="${clay}"/><circle cy="-107" r="8" fill="${clay}"/>
    <path d="M-38-88h76" stroke="${INK}" stroke-width="2" opacity=".3"/>
    <path d="M-48-48q2-18 16-26" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" opacity=".25"/>`;
}

export function teaTin(color: string, tea: string, character: string): string {
  const tin = `${shadow(54)}
    <rect x="-44" y="-116" width="88" height="116" rx="7" fill="${color}"/>
    <rect x="-47" y="-132" width="94" height="28" rx="6" fill="${color}"/>
    <rect x="-47" y="-132" width="94" height="28" rx="6" fill="${INK}" opacity=".25"/>
    <rect x="-36" y="-98" width="6" height="90" rx="3" fill="#fff" opacity=".16"/>
    <rect x="-21" y="-88" width="42" height="66" rx="2" fill="${CREAM}"/>
    <text y="-50" text-anchor="middle" font-size="27" fill="${INK}">${character}</text>
    <rect x="-4" y="-38" width="8" height="8" fill="#b5432e"/>`;
  return picture(
    '0 0 300 220',
    at(130, 182, 1, tin),
    at(212, 190, 0.9, cup('#fffdf7', tea)),
    leaf(42, 190, -14, color),
  );
}

export function clayTeapot(): string {
  return picture('0 0 300 220', at(152, 180, 1.1, teapot('#8a4b35')));
}

export function celadonCups(): string {
  const glaze = '#8fb8a2';
  return picture(
    '0 0 300 220',
    at(150, 132, 1.2, cup(glaze, '#d9a441')),
    at(92, 182, 1.4, cup(glaze, '#c9c25c')),
    at(208, 182, 1.4, cup(glaze, '#a4502a')),
  );
}

export function kettle(): string {
  const body = `${shadow(70)}
    <rect x="-62" y="-12" width="124" height="12" rx="5" fill="${INK}"/>
    <path d="M-46-28c-42 0-12-68-52-72" fill="none" stroke="#3f6388" stroke-width="8" stroke-linecap="round"/>
    <path d="M-52-14l16-86h72l16 86z" fill="#3f6388"/><path d="M52-14l-16-86H22l10 86z" fill="${INK}" opacity=".2"/>
    <path d="M38-90h28l18 56" fill="none" stroke="#b98a58" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>
    <rect x="-10" y="-116" width="20" height="16" rx="4" fill="#b98a58"/><circle cx="44" cy="-6" r="3" fill="#f2b84b"/>`;
  return picture('0 0 300 220', at(156, 182, 1.1, body));
}

export function teaHills(): string {
  const terraces = [0, 1, 2, 3].map(
    (row) =>
      `<path d="M0 ${292 + row * 22}q130-70 280-6t280-22" fill="none" stroke="#2f5d46" stroke-width="9" stroke-dasharray="1 13" stroke-linecap="round" opacity=".55"/>`,
  );
  return picture(
    '0 0 560 460',
    '<rect width="560" height="460" fill="#ecdfc2"/><circle cx="380" cy="130" r="54" fill="#d9693f"/>',
    '<path d="M0 220q60-110 130-50t120-40 130 50 180-30v310H0z" fill="#b7c3a3"/>',
    '<path d="M0 240q110-50 220-10t340-40v270H0z" fill="#8daa86"/>',
    '<path d="M0 272q130-70 280-6t280-22v216H0z" fill="#5d8a66"/>',
    ...terraces,
    '<rect y="384" width="560" height="76" fill="#c79a66"/><rect y="384" width="560" height="6" fill="#dcb584"/>',
    at(320, 424, 1.45, teapot('#8a4b35')),
    at(130, 432, 1.15, cup('#fffdf7', '#d9a441')),
    '<path d="M120 376c-16-20 16-30 0-54m22 54c-12-16 12-24 0-42" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity=".7"/>',
  );
}
