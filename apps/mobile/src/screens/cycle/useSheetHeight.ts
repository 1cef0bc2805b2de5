import { useWindowDimensions } from 'react-native';

const SHEET_HEIGHT_RATIO = 0.4;

/** The height of the collapsed directions sheet, between the map and the footer. */
export function useSheetHeight(): number {
  return Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
}
