import { Resvg } from '@resvg/resvg-js';
import type { Resident } from '@santun/domain/residents';

const GROUNDS = ['#DCE8E2', '#E9E1D3', '#DAE3EE', '#EBDFE3', '#E2E0EE'];
const CLOTHES = ['#4F7C82', '#8A5A6B', '#5B6C9B', '#7C7A4E'];
const SCARVES = ['#B98A9A', '#7FA6A0', '#C9A86A'];
const HAIR = ['#F4F4F2', '#B4B7BB', '#8E9298'];

function skinOf(name: string): string {
  if (/a\/[lp]|Fernandez/.test(name)) return '#A8744F';
  return /\bbin/.test(name) ? '#C8966C' : '#E6BE98';
}

/** A drawn face, since the residents are invented. */
export function portraitOf({ name, gender }: Resident, index: number): Buffer {
  const vary = (colours: string[]): string | undefined =>
    colours[index % colours.length];
  const skin = skinOf(name);
  const wearsScarf = name.includes('binti');
  const neck = `<rect x="43" y="60" width="14" height="22" rx="7" fill="${skin}"/>`;
  const behind = wearsScarf
    ? `<path d="M23 46a27 30 0 0 1 54 0q0 22 5 34-32 26-64 0 5-12 5-34" fill="${vary(SCARVES)}"/>`
    : `<ellipse cx="50" cy="${gender === 'female' ? 44 : 39}" rx="${gender === 'female' ? 26 : 21.5}" ry="${gender === 'female' ? 26 : 19}" fill="${vary(HAIR)}"/>${neck}`;
  const glasses =
    '<circle cx="42" cy="47" r="6"/><circle cx="58" cy="47" r="6"/><path d="M48 47h4"/>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${vary(GROUNDS)}"/>
    <ellipse cx="50" cy="104" rx="38" ry="30" fill="${vary(CLOTHES)}"/>
    ${behind}
    <ellipse cx="50" cy="49" rx="19" ry="22" fill="${skin}"/>
    <g fill="none" stroke="#43332A" stroke-width="1.2" stroke-linecap="round">
      <path d="M42 47v.1M58 47v.1" stroke-width="3.2"/>
      <path d="M44 60q6 4.5 12 0"/>
      <path d="M43 35q7-2 14 0M48 54q2 1.5 4 0M40 56l-1 4M60 56l1 4" opacity=".3"/>
      ${index % 3 === 1 ? glasses : ''}
    </g>
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
