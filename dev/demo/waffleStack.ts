import { range } from 'es-toolkit';
import sharp from 'sharp';

function drawWaffle(index: number) {
  const pockets = range(5).flatMap(column =>
    range(5).map(
      row =>
        `<rect x="${column * 58 - 138}" y="${row * 58 - 138}" width="44" height="44" rx="9" fill="#B96F1E"/>`,
    ),
  );
  const transform = `scale(1 .3) rotate(${38 + ((index * 11) % 17)})`;
  const drawSide = (offset: number, fill: string) =>
    `<rect x="-160" y="-160" width="320" height="320" rx="44" fill="${fill}" transform="translate(0 ${offset}) ${transform}"/>`;
  return `<g transform="translate(${600 + (index % 2) * 14} ${490 - index * 36})">
    ${drawSide(26, '#9A5713')}${drawSide(13, '#C9822B')}${drawSide(0, '#F0B45A')}
    <g transform="${transform}">${pockets.join('')}</g>
  </g>`;
}

/** Draws the photo of the demo's last-place punishment. */
export function drawWaffleStack() {
  const tiles = range(20).map(
    index => `<rect x="${index * 60}" y="${270 + (index % 2) * 60}" width="60" height="60" fill="#FFF4DC"/>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
      <rect width="1200" height="675" fill="#12777F"/>${tiles.join('')}
      <rect y="430" width="1200" height="245" fill="#C8373F"/>
      <ellipse cx="606" cy="548" rx="340" ry="96" fill="#8E2028"/>
      <ellipse cx="606" cy="528" rx="340" ry="96" fill="#FFFDF7"/>
      ${range(9).map(drawWaffle).join('')}
      <rect x="562" y="172" width="78" height="36" rx="9" fill="#FFF1A8"/>
    </svg>`),
  );
}
