export { ThemeProvider, useStyles, useTheme } from './ThemeContext';
export { fonts, radius, sizes, spacing, tones, typography } from './tokens';
