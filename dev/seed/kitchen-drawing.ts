const door = (x: number, y: number, height: number, fill: string, handleY: number): string =>
  `<rect x="${x}" y="${y}" width="116" height="${height}" rx="4" fill="${fill}"/>
   <rect x="${x + 38}" y="${handleY}" width="40" height="5" rx="2.5" fill="#3f3a34"/>`;

const columns = [92, 212, 332, 452];

/** A kitchen's front view, as an SVG picture. */
export const KITCHEN_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="560">
  <rect width="800" height="560" fill="#efe9df"/>
  <rect y="490" width="800" height="70" fill="#b9a48a"/>
  <rect x="92" y="210" width="476" height="110" fill="#fbfaf7"/>
  ${columns.map((x) => door(x, 70, 140, '#d3a972', 188)).join('')}
  ${columns.map((x) => door(x, 334, 156, '#5f7a68', 352)).join('')}
  ${door(576, 70, 420, '#d3a972', 300)}
  <rect x="86" y="318" width="486" height="14" rx="3" fill="#3f3a34"/>
  <path d="M262 318v-44a18 18 0 0 1 36 0v8" fill="none" stroke="#8a8f94" stroke-width="7"/>
  <rect x="484" y="288" width="34" height="30" rx="4" fill="#b4633f"/>
  <circle cx="501" cy="268" r="24" fill="#4d8b55"/>
</svg>`;
