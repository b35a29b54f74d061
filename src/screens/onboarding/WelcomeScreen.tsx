import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Text } from '../../components/primitives/Text';
import { SubmitButton } from '../../components/SubmitButton';
import { useActions } from '../../hooks/useAppStore';
import { useWrite } from '../../hooks/useWrite';
import { useLocale } from '../../i18n/LocaleContext';
import { BAR_MAX_FONT_SCALE } from '../../theme/tokens';

export function WelcomeScreen(): ReactNode {
  const { t } = useLocale();
  const { acceptDisclaimer } = useActions();
  const write = useWrite();
  return (
    <Screen
      header={
        <View className="items-center pb-8 pt-8">
          <AppLogo />
          <Text
            role="heading"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="font-strong text-display text-onSolid"
          >
            {t('common.appName')}
          </Text>
          <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-center text-onSolid">
            {t('common.tagline')}
          </Text>
        </View>
      }
      footer={
        <SubmitButton
          label={t('disclaimer.accept')}
          write={write}
          onPress={() => write.submitAction(acceptDisclaimer)}
        />
      }
    >
      <ScrollBody>
        <DisclaimerCard />
      </ScrollBody>
    </Screen>
  );
}
