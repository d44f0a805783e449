import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const THEMES = {
  dark: { colors: darkColors, isDark: true, styleCache: new WeakMap() },
  light: { colors: lightColors, isDark: false, styleCache: new WeakMap() },
};

const ThemeContext = createContext(THEMES.dark);

/** `mode` is `dark`, `light` or `system`. Nest a provider for a card that is always dark. */
export const ThemeProvider = ({ mode, children }) => {
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeContext value={THEMES[mode === 'system' ? systemMode : mode]}>{children}</ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Calls a module's style factory once per theme. */
export const useStyles = createStyles => {
  const theme = useTheme();
  if (!theme.styleCache.has(createStyles)) {
    theme.styleCache.set(createStyles, createStyles(theme));
  }
  return theme.styleCache.get(createStyles);
};
