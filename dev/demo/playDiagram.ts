import { range } from 'es-toolkit';
import sharp from 'sharp';

const drawAttacker = (x: number, y: number) => `<circle cx="${x}" cy="${y}" r="26"/>`;
const drawDefender = (x: number, y: number) => `<path d="M${x - 22} ${y - 22}l44 44m0-44l-44 44"/>`;

/** A chalkboard play whose route goes everywhere before it reaches the end zone. */
export function drawPlayDiagram() {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="720" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect width="1000" height="720" fill="#14402f"/>
      <rect width="1000" height="110" fill="#1d5a42"/>
      <path d="${range(110, 720, 122)
        .map(y => `M0 ${y}h1000`)
        .join('')}" stroke="#fff" stroke-opacity=".16" stroke-width="4"/>
      <g stroke="#f4f1e8" stroke-width="9">
        ${range(340, 700, 80)
          .map(x => drawAttacker(x, 520) + drawDefender(x, 440))
          .join('')}
        ${drawAttacker(500, 620)}${drawAttacker(860, 520)}
        ${drawDefender(860, 420)}${drawDefender(300, 200)}${drawDefender(640, 180)}
      </g>
      <path stroke="#ffb444" stroke-width="11"
        d="M466 628C300 700 90 640 110 500S290 330 200 290 60 420 300 350 560 220 470 200 430 380 680 320 850 220 830 56m-30 36l30-36 36 30"/>
    </svg>`;
  return sharp(Buffer.from(svg.trim()));
}
