import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { FONT_NAMES } from '@/theme/fonts';

const FONT_FILES = {
  [FONT_NAMES.regular]: RobotoSlab_400Regular,
  [FONT_NAMES.bold]: RobotoSlab_700Bold,
};

export function loadFonts(): Promise<void> {
  return loadAsync({ ...FONT_FILES, ...MaterialIcons.font });
}
