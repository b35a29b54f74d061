import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Text } from '../../components/primitives/Text';
import { useServices } from '../../hooks/useServices';
import { LOCALES } from '../../i18n/locale';

interface FailureScreenProps {
  reason: 'openFailed' | 'newerSchema' | 'crashed';
  onRetry: () => void;
}

/** Renders without the store and the navigator, so it uses the device's language and its own frame. */
export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactNode {
  const { t } = LOCALES[useServices().getDeviceLanguage()];
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="bg-header" style={{ paddingTop: insets.top }}>
        <Text className="py-3.5 text-center font-strong text-heading text-onSolid">
          {t('common.appName')}
        </Text>
      </View>
      <ScrollBody>
        <EmptyState
          icon={reason === 'newerSchema' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
          title={t(`startup.${reason}Title`)}
          message={t(`startup.${reason}Message`)}
        >
          <Button icon="refresh" label={t('startup.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </View>
  );
}
