import { THEMES } from '@/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(THEMES))(
  'all $scheme text has a contrast of 4.5',
  ({ colours, subjects, tones }) => {
    const grounds = [colours.page, colours.card, colours.raised, colours.sunken];
    const pairs = [
      ...[...Object.values(subjects), ...Object.values(tones)].flatMap(({ text, tint }) =>
        [tint, ...grounds].map((ground) => [text, ground]),
      ),
      ...[...grounds, colours.thumb, colours.accentTint].map((ground) => [colours.text, ground]),
      [colours.quiet, colours.accentTint],
      [colours.onAccent, colours.accent],
      [colours.onInverse, colours.inverse],
      [colours.inverseAccent, colours.inverse],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
