import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocale } from '../../i18n/LocaleContext';
import { BAR_MAX_FONT_SCALE } from '../../theme/tokens';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

interface PageHeaderProps {
  title: string;
  /** Forms above the tabs close; other screens go back. */
  leadingButton?: 'back' | 'close';
  /** The trailing action. */
  children?: ReactNode;
}

export function PageHeader({ title, leadingButton = 'back', children }: PageHeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View className="-mx-3 min-h-14 flex-row items-center">
      <View className="min-w-[52px]">
        <IconButton
          icon={leadingButton === 'close' ? 'close' : 'chevron-back'}
          label={t(`common.${leadingButton}`)}
          color="onSolid"
          size={26}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        role="heading"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="flex-1 text-center font-strong text-heading text-onSolid"
      >
        {title}
      </Text>
      <View className="min-w-[52px] items-end">{children}</View>
    </View>
  );
}

export function HeaderTextButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 justify-center px-3 active:opacity-60">
      <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="font-strong text-onSolid">
        {label}
      </Text>
    </Pressable>
  );
}
