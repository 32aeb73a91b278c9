import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { face } from './tokens';

/** True once text can be drawn. A browser swaps the faces in by itself. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [face.regular]: Inter_400Regular,
    [face.medium]: Inter_500Medium,
    [face.semibold]: Inter_600SemiBold,
    [face.bold]: Inter_700Bold,
    [face.italic]: Inter_400Regular_Italic,
    [face.boldItalic]: Inter_700Bold_Italic,
  });
  return isLoaded || error !== null || Platform.OS === 'web';
}
