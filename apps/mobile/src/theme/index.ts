import type { Subject } from '@homeed/shared/subjects';
import { useColorScheme, type ViewStyle } from 'react-native';
import { COLOURS, subjectSwatches, toneSwatches } from './colours';
import type { Colours, Scheme, Swatch, Tone } from './colours';
import { RADIUS, SIZE, SPACE } from './spacing';
import { FONTS, TYPE } from './typography';

export interface Theme {
  scheme: Scheme;
  colours: Colours;
  subjects: Record<Subject, Swatch>;
  tones: Record<Tone, Swatch>;
  space: typeof SPACE;
  radius: typeof RADIUS;
  size: typeof SIZE;
  type: typeof TYPE;
  fonts: typeof FONTS;
  shadow: ViewStyle;
  /** Keeps content to a centred column on tablets. */
  column: ViewStyle;
}

function buildTheme(scheme: Scheme): Theme {
  return {
    scheme,
    colours: COLOURS[scheme],
    subjects: subjectSwatches(scheme),
    tones: toneSwatches(COLOURS[scheme]),
    space: SPACE,
    radius: RADIUS,
    size: SIZE,
    type: TYPE,
    fonts: FONTS,
    shadow: scheme === 'light' ? { boxShadow: '0 2px 8px rgba(26, 16, 51, 0.05)' } : {},
    column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  };
}

export const THEMES: Record<Scheme, Theme> = {
  light: buildTheme('light'),
  dark: buildTheme('dark'),
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

const sheets = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Builds a style sheet once for each scheme, however many components share it. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const built = sheets[theme.scheme];
  if (!built.has(createStyles)) built.set(createStyles, createStyles(theme));
  return built.get(createStyles) as Styles;
}
