import { useTheme } from '../theme';

const LIGHT_MAP_COLORS = {
  river: '#CDE6F7',
  riverLabel: '#2F6690',
  land: '#EFEFEA',
  parks: '#D7EBCD',
  water: '#BFDFF5',
  paths: '#DDDDD5',
  localRoads: '#FFFFFF',
  minorRoads: '#FFFFFF',
  majorRoads: '#D3D5DA',
  errorBadge: '#B91C1C',
  warningBadge: '#F59E0B',
  neutralBadge: '#5B6270',
};

const DARK_MAP_COLORS: typeof LIGHT_MAP_COLORS = {
  ...LIGHT_MAP_COLORS,
  river: '#14304A',
  riverLabel: '#9CC7EA',
  land: '#121318',
  parks: '#16261B',
  water: '#14304A',
  paths: '#22242B',
  localRoads: '#24262E',
  minorRoads: '#2C2F38',
  majorRoads: '#3E424E',
  errorBadge: '#D92D2D',
};

export function useMapColors() {
  return useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
