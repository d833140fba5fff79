// One import per weight keeps the other weights out of the bundle.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import { FONTS } from './theme';

export const FONT_ASSETS = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semiBold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.mono]: IBMPlexMono_400Regular,
  [FONTS.monoSemiBold]: IBMPlexMono_600SemiBold,
  MaterialDesignIcons,
};
