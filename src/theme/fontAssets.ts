import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Carlito_400Regular } from '@expo-google-fonts/carlito/400Regular';
import { Carlito_400Regular_Italic } from '@expo-google-fonts/carlito/400Regular_Italic';
import { Carlito_700Bold } from '@expo-google-fonts/carlito/700Bold';
import { Carlito_700Bold_Italic } from '@expo-google-fonts/carlito/700Bold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The bundled font files, keyed by `fontFamily`. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Carlito_400Regular,
  Carlito_400Regular_Italic,
  Carlito_700Bold,
  Carlito_700Bold_Italic,
  ...MaterialCommunityIcons.font,
};
