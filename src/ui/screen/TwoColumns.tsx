import type { ReactElement, ReactNode } from 'react';
import { VStack } from '../Stack';
import { useTheme } from '../theme/ThemeProvider';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet, and stacked on a phone. Its screen needs `width="wide"`. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const { isTablet } = useTheme();
  // One component type for both layouts, so that a rotation keeps the state of the contents.
  return (
    <VStack gap={isTablet ? 'lg' : 'md'} style={isTablet && { flexDirection: 'row' }}>
      <VStack fill={isTablet}>{first}</VStack>
      <VStack fill={isTablet}>{second}</VStack>
    </VStack>
  );
}
