export { useTheme } from 'styled-components/native';
export * from './AppThemeProvider';
export * from './palettes';
export * from './tokens';
export * from './useNavigationTheme';
