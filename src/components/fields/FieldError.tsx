import { type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ValidationCode } from '../../domain/validation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../i18n/LocaleContext';
import { ErrorViewsContext } from '../layout/ScrollBody';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function FieldError({ code }: { code: ValidationCode }): ReactNode {
  const { t } = useLocale();
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  const message = t(`validation.${code}`);
  useAnnouncement(message);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view === null) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" color="dangerText" size={16} />
      <Text className="flex-1 text-secondary text-dangerText">{message}</Text>
    </View>
  );
}
