import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import materialIcons from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const ICON_FAMILY = Platform.OS === 'android' ? 'MaterialIcons' : 'MaterialIcons-Regular';

/** True once text can be drawn. A font that fails to load gives way to the system's. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    [ICON_FAMILY]: materialIcons,
  });
  return loaded || error !== null;
}
