import sharp from 'sharp';

const TROPHY_SHELF_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="720" viewBox="0 0 600 360">
    <defs>
      <radialGradient id="wall" cy="0.35" r="0.75"><stop stop-color="#35608c"/><stop offset="1" stop-color="#0b1626"/></radialGradient>
      <linearGradient id="gold">
        <stop stop-color="#a86a12"/><stop offset="0.3" stop-color="#ffe9a8"/>
        <stop offset="0.6" stop-color="#f0b23c"/><stop offset="1" stop-color="#8a540c"/>
      </linearGradient>
    </defs>
    <rect width="600" height="360" fill="url(#wall)"/>
    <path d="M270 0h60l130 300H140z" fill="#fff" opacity="0.07"/>
    <rect y="300" width="600" height="18" fill="#8a5a33"/>
    <rect y="318" width="600" height="42" fill="#050a12" opacity="0.6"/>
    <path d="M240 82c-56-8-50 74 14 78M360 82c56-8 50 74-14 78" fill="none" stroke="#dc9f30" stroke-width="10"/>
    <path d="M236 62h128c0 80-18 120-54 134v24l26 18h-72l26-18v-24c-36-14-54-54-54-134z" fill="url(#gold)"/>
    <ellipse cx="300" cy="62" rx="64" ry="9" fill="#7a4a0a" stroke="#ffe9a8" stroke-width="3"/>
    <path d="m300 96 8 17 18 2-13 13 3 18-16-9-16 9 3-18-13-13 18-2z" fill="#8a540c" opacity="0.7"/>
    <rect x="246" y="238" width="108" height="62" rx="4" fill="#2a1810"/>
    <rect x="268" y="256" width="64" height="26" rx="2" fill="url(#gold)"/>
    <g transform="rotate(-14 470 268)">
      <path d="M410 268q60-66 120 0-60 66-120 0z" fill="#8c4420"/>
      <path d="M448 262h44m-36-6v12m9-12v12m10-12v12m9-12v12M430 251v34m80-34v34" stroke="#f5ede0" stroke-width="3"/>
    </g>
  </svg>`;

/** Draws the picture of the demo feed's photo post. */
export function drawTrophyShelf() {
  return sharp(Buffer.from(TROPHY_SHELF_SVG));
}
