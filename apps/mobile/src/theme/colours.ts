import type { Subject } from '@homeed/shared/subjects';

export type Scheme = 'light' | 'dark';

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#F7F8FA',
  sunken: '#F2F3F5',
  /** The chosen segment, which sits on a sunken track. */
  thumb: '#FFFFFF',
  line: '#ECEDF0',
  /** For fields' borders, checkboxes, switches and quiet icons, at 3:1 against the page. */
  outline: '#8C8C96',
  text: '#1A1A1A',
  quiet: '#666666',
  /** For icons and large shapes only: too pale for text. */
  accentBright: '#7C5CFC',
  accent: '#6B4CE6',
  accentTint: '#EDE9FE',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  success: '#166534',
  successTint: '#E3F6E8',
  warning: '#854D0E',
  warningTint: '#FEF3D6',
  star: '#D97706',
  scrim: 'rgba(10, 10, 10, 0.5)',
  inverse: '#1F1B2E',
  onInverse: '#FFFFFF',
  inverseAccent: '#CBBDFF',
};
export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  page: '#0A0A0A',
  card: '#161616',
  raised: '#161616',
  sunken: '#222222',
  thumb: '#3A3A3E',
  line: '#282828',
  outline: '#74747C',
  text: '#F5F5F5',
  quiet: '#A8A8A8',
  accentBright: '#B8A5FF',
  accent: '#B8A5FF',
  accentTint: '#2A2347',
  onAccent: '#1A1033',
  danger: '#FCA5A5',
  dangerTint: '#3B1A1A',
  success: '#86EFAC',
  successTint: '#14301F',
  warning: '#FCD34D',
  warningTint: '#382B0E',
  star: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.7)',
  inverse: '#F2F0FA',
  onInverse: '#1A1A1A',
  inverseAccent: '#5A3BD6',
};

export const COLOURS: Record<Scheme, Colours> = { light, dark };

/** `solid` is for edges, dots and bars; `text` is readable on `tint` and on the page. */
export interface Swatch {
  solid: string;
  tint: string;
  text: string;
}

type Shades = [solid: string, tint: string, text: string, darkTint: string, darkText: string];

const SUBJECT_SHADES: Record<Subject, Shades> = {
  english: ['#F43F5E', '#FFE9EC', '#BE123C', '#3B1620', '#FDA4AF'],
  maths: ['#3B82F6', '#E4EEFE', '#1D4ED8', '#16264A', '#93C5FD'],
  science: ['#22A855', '#E0F7E7', '#166534', '#12301D', '#86EFAC'],
  art_design: ['#F97316', '#FFEDDC', '#9A3412', '#3A2010', '#FDBA74'],
  computing: ['#64748B', '#EAEEF4', '#334155', '#222A36', '#CBD5E1'],
  design_technology: ['#D9A406', '#FEF5CD', '#77540A', '#352B0B', '#FDE047'],
  geography: ['#14B8A6', '#D9F7F2', '#115E59', '#0F302D', '#5EEAD4'],
  history: ['#A9714B', '#F5EBE2', '#744221', '#33241A', '#E3BC9C'],
  languages: ['#6366F1', '#E8EAFE', '#4338CA', '#21224A', '#A5B4FC'],
  music: ['#D946EF', '#FAE8FF', '#9A1AA7', '#38173D', '#F0ABFC'],
  pe: ['#7CB518', '#EDF8D4', '#3F6212', '#232F10', '#BEF264'],
  pshe: ['#F472B6', '#FCE9F4', '#A8175A', '#3A172B', '#F9A8D4'],
  re: ['#A855F7', '#F3E8FF', '#7420BF', '#2D1A45', '#D8B4FE'],
  citizenship: ['#0EA5E9', '#DFF3FD', '#075985', '#0F2B3B', '#7DD3FC'],
};

export function subjectSwatches(scheme: Scheme): Record<Subject, Swatch> {
  const entries = Object.entries(SUBJECT_SHADES).map(
    ([subject, [solid, tint, text, darkTint, darkText]]) => [
      subject,
      scheme === 'light' ? { solid, tint, text } : { solid, tint: darkTint, text: darkText },
    ],
  );
  return Object.fromEntries(entries) as Record<Subject, Swatch>;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export function toneSwatches(colours: Colours): Record<Tone, Swatch> {
  return {
    neutral: { solid: colours.outline, tint: colours.sunken, text: colours.quiet },
    accent: { solid: colours.accentBright, tint: colours.accentTint, text: colours.accent },
    success: { solid: colours.success, tint: colours.successTint, text: colours.success },
    warning: { solid: colours.warning, tint: colours.warningTint, text: colours.warning },
    danger: { solid: colours.danger, tint: colours.dangerTint, text: colours.danger },
  };
}
