/** A ground, lettering that is readable on it, and three colours for the picture. */
export type Palette = readonly [
  ground: string,
  ink: string,
  light: string,
  far: string,
  near: string,
];
/** SVG paths on a 110 × 165 cover, in the palette's light, far and near colours. */
export type Picture = readonly [light: string, far: string, near: string];

const PALETTES: Palette[] = [
  ['#1F2A5A', '#FFF6E0', '#FFD166', '#4A5FB0', '#8FA3F0'],
  ['#0F4C4A', '#F2FBF4', '#F7C873', '#2A8C7C', '#8AD4B0'],
  ['#A8322D', '#FFF4E8', '#FFD9A0', '#E2704A', '#6B1D24'],
  ['#F6E7C8', '#3A2A1A', '#E8663C', '#8FB39A', '#2F5D50'],
  ['#4A2466', '#FBF0FF', '#FFC2A1', '#8B4FA8', '#E58BB8'],
  ['#F7C548', '#33260A', '#FFF8E3', '#E58A2F', '#9C3D1E'],
  ['#CFE8F3', '#12324A', '#FFFFFF', '#6FB1D6', '#1F5C8B'],
  ['#F9D5CC', '#54202A', '#FFF7F0', '#EE8B7B', '#A83A50'],
  ['#2F4A22', '#F8F9E4', '#F2E394', '#5F8A3C', '#A9C76B'],
  ['#22252E', '#F8EFD9', '#F0A84B', '#4C566E', '#C9553D'],
  ['#E4DDFB', '#2E1F6B', '#FFFFFF', '#A590F5', '#5B3FCF'],
];

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const star = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;
const fir = (x: number, y: number, w: number): string =>
  `M${x} ${y}l${w * 0.7} ${w * 1.5}h${-w * 0.3}l${w * 0.6} ${w * 1.5}H${x + 2}V165h-4V${y + w * 3}H${x - w}l${w * 0.6} ${-w * 1.5}h${-w * 0.3}z`;
const wave = (x: number, y: number): string => `M${x} ${y}${'q14 12 28 0'.repeat(5)}V165H${x}z`;
const dome = (r: number): string => `M${57 - r} 165v-14a${r} ${r} 0 0 1 ${2 * r} 0v14z`;

/** Each picture, with the words in a title that call for it. */
const PICTURES: [RegExp, Picture][] = [
  [
    /\b(sea|ocean|island|whale|fish|river|water|pirate|swallow)/i,
    ['M58 100v24H40zM61 106l13 18H61zM38 127h39l-7 9H45z', wave(-4, 132), wave(-18, 146)],
  ],
  [
    /\b(night|moon|star|space|dark|dream|owl|midnight|planet)/i,
    [
      `M78 100a14 14 0 1 0 12 21a12 12 0 0 1-12-21z${star(26, 110, 5)}${star(46, 122, 3)}${star(98, 104, 3)}`,
      'M0 140q30-16 62 0t48-2v27H0z',
      'M0 156q50-4 70-8t40 2v15H0z',
    ],
  ],
  [
    /\b(wood|forest|tree|garden|fox|bear|wolf|willow|gruffalo)/i,
    [
      disc(86, 110, 9),
      `${fir(20, 116, 13)}${fir(72, 122, 12)}`,
      `${fir(45, 102, 17)}${fir(97, 130, 10)}`,
    ],
  ],
  [
    /\b(mountain|dragon|hobbit|snow|ice|giant|volcano)/i,
    [disc(30, 113, 11), 'M20 165l52-64 38 44v20z', 'M0 150l28-26 30 28 16-12 30 25H0z'],
  ],
  [
    /\b(castle|king|queen|prince|knight|roman|tudor|histor)/i,
    [
      disc(90, 110, 8),
      'M18 165v-40l10-18 10 18v40zM74 165v-32l9-14 9 14v32z',
      'M34 165v-42h8v6h8v-6h12v6h8v-6h8v42H63v-12a7 7 0 0 0-14 0v12z',
    ],
  ],
  [
    /\b(farm|sun|summer|hill|horse|pig|rabbit|wind)/i,
    [disc(72, 122, 18), 'M0 130q34-20 70 8t40 6v21H0z', 'M0 158q60-4 80-16t30-6v29H0z'],
  ],
  [/\b(rainbow|colour|magic|rain)/i, [dome(48), dome(34), dome(19)]],
];

function hash(text: string): number {
  return [...text].reduce(
    (sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 1_000_003,
    7,
  );
}

/** The same title always gets the same cover. */
export function designCover(title: string): {
  palette: Palette;
  picture: Picture;
  fontSize: number;
} {
  const seed = hash(title.toLowerCase());
  const [, picture] =
    PICTURES.find(([words]) => words.test(title)) ?? PICTURES[seed % PICTURES.length]!;
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  // Small enough for the longest word to fit a line, and the whole title the space above the picture.
  const fontSize = Math.max(9, Math.min(19, 132 / longestWord, 76 / Math.sqrt(title.length)));
  return { palette: PALETTES[seed % PALETTES.length]!, picture, fontSize };
}
