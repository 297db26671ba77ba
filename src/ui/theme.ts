import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import type { JobStatus } from '../values/enums';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { badge: 8, field: 12, card: 16, dialog: 24 } as const;
export const MIN_TARGET_SIZE = 48;
/** Caps text that cannot scroll away, so that it leaves space for the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;
const MAX_CONTENT_WIDTH = 720;

type StatusColors = Record<JobStatus, { background: string; text: string }>;

const lightStatusColors: StatusColors = {
  open: { background: '#D6E6FB', text: '#0B3A63' },
  in_progress: { background: '#E9DFFB', text: '#3F2A70' },
  completed: { background: '#FFE2BF', text: '#5C3100' },
  paid: { background: '#C6EFD0', text: '#0B4420' },
  cancelled: { background: '#E0E5E3', text: '#3F4946' },
};

const darkStatusColors: StatusColors = {
  open: { background: '#1B4166', text: '#D6E6FB' },
  in_progress: { background: '#453570', text: '#E9DFFB' },
  completed: { background: '#613800', text: '#FFE2BF' },
  paid: { background: '#164C29', text: '#C6EFD0' },
  cancelled: { background: '#343B39', text: '#CBD5D1' },
};

export const lightTheme = {
  ...MD3LightTheme,
  statusColors: lightStatusColors,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#00695E',
    onPrimary: '#FFFFFF',
    primaryContainer: '#B4EFE3',
    onPrimaryContainer: '#00201C',
    secondary: '#4A635E',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#CFE9E3',
    onSecondaryContainer: '#06201C',
    tertiary: '#3B6088',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#D6E6FB',
    onTertiaryContainer: '#001D33',
    background: '#F1F6F4',
    onBackground: '#161D1B',
    surface: '#FFFFFF',
    onSurface: '#161D1B',
    surfaceVariant: '#DFE8E5',
    onSurfaceVariant: '#3F4946',
    outline: '#6F7976',
    outlineVariant: '#CBD5D1',
    inverseSurface: '#2B3230',
    inverseOnSurface: '#ECF2EF',
    inversePrimary: '#82D5C7',
    backdrop: 'rgba(14, 21, 19, 0.5)',
    owed: '#8A4A00',
    elevation: {
      level0: 'transparent',
      level1: '#F7FAF9',
      level2: '#E7EFEC',
      level3: '#F7FAF9',
      level4: '#E1EAE7',
      level5: '#DDE6E3',
    },
  },
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  statusColors: darkStatusColors,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#82D5C7',
    onPrimary: '#003731',
    primaryContainer: '#005047',
    onPrimaryContainer: '#C4F5EA',
    secondary: '#B1CCC6',
    onSecondary: '#1C3531',
    secondaryContainer: '#334B47',
    onSecondaryContainer: '#CFE9E3',
    tertiary: '#A5C9F5',
    onTertiary: '#04325A',
    tertiaryContainer: '#1B4166',
    onTertiaryContainer: '#D6E6FB',
    background: '#0E1513',
    onBackground: '#DDE4E1',
    surface: '#1A2220',
    onSurface: '#DDE4E1',
    surfaceVariant: '#2C3634',
    onSurfaceVariant: '#BEC9C5',
    outline: '#899390',
    outlineVariant: '#3F4946',
    inverseSurface: '#DDE4E1',
    inverseOnSurface: '#2B3230',
    inversePrimary: '#005A51',
    error: '#FFB4AB',
    errorContainer: '#5C1F1B',
    onErrorContainer: '#FFDAD6',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    owed: '#FFB873',
    elevation: {
      level0: 'transparent',
      level1: '#161D1B',
      level2: '#1A2220',
      level3: '#242D2B',
      level4: '#28312F',
      level5: '#2C3634',
    },
  },
};

export const useAppTheme = () => useTheme<AppTheme>();

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  /** A label and a value at opposite ends. The value wraps to its own line if both do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  stack: { gap: SPACING.md },
  gutter: { paddingHorizontal: SPACING.lg },
  contentColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** Lets the last row scroll clear of a floating action button. */
  floatingActionClearance: { paddingBottom: 96 },
});
