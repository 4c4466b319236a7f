import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

/** True once text can be drawn. After a load error, the system font stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  return isLoaded || error !== null;
}
