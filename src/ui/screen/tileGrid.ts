import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** How many tiles fit side by side. `minTileWidth` grows with the text scale. */
export function useColumnCount(minTileWidth: number, maxColumnCount: number): number {
  const { width } = useWindowDimensions();
  const tileWidth = minTileWidth * Math.max(1, useTheme().textScale);
  return Math.min(maxColumnCount, Math.max(1, Math.floor(width / tileWidth)));
}

/** Splits the gutters between the cells so that all tiles of a row are equally wide. */
export function getCellStyle(itemIndex: number, columnCount: number): ViewStyle {
  const columnIndex = itemIndex % columnCount;
  return {
    flexGrow: 1,
    paddingBottom: spacing.md,
    paddingLeft: (spacing.md * columnIndex) / columnCount,
    paddingRight: (spacing.md * (columnCount - 1 - columnIndex)) / columnCount,
  };
}
