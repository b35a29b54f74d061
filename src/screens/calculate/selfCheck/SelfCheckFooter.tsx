import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/primitives/Button';
import { ProgressBar } from '../../../components/primitives/ProgressBar';
import { Text } from '../../../components/primitives/Text';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import { WriteError } from '../../../components/WriteError';
import type { Progress } from '../../../domain/types';
import type { WriteController } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';

interface SelfCheckFooterProps {
  progress: Progress;
  write: WriteController;
  isSaveDisabled: boolean;
  onSave: () => void;
}

export function SelfCheckFooter({
  progress,
  write,
  isSaveDisabled,
  onSave,
}: SelfCheckFooterProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {write.hasFailed && <WriteError />}
      <TwoColumns>
        <View className="grow justify-center gap-1 pr-2">
          <Text className="font-strong text-title">{t('selfCheck.progress', { ...progress })}</Text>
          <ProgressBar value={progress.checkedCount} maximum={progress.totalCount} />
        </View>
        <Button
          label={t('clientList.saveToClient')}
          isBusy={write.isSubmitting}
          isDisabled={isSaveDisabled}
          onPress={onSave}
        />
      </TwoColumns>
    </>
  );
}
