import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import logoImage from '../../assets/logo.png';

const LOGO_SIZE = { width: 104, height: 104 };

export function AppLogo(): ReactNode {
  return (
    <View aria-hidden className="rounded-sheet bg-header">
      <Image source={logoImage} style={LOGO_SIZE} />
    </View>
  );
}
