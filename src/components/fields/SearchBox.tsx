import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { useLocale } from '../../i18n/LocaleContext';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { TextBox } from './TextField';

interface SearchBoxProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchBox({ query, onChangeQuery }: SearchBoxProps): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = query === '';

  useEffect(() => {
    // The input is uncontrolled, so it has to be told when the query is reset.
    if (isEmpty) inputRef.current?.clear();
  }, [isEmpty]);

  return (
    <TextBox
      ref={inputRef}
      label={t('clientList.search')}
      placeholder={t('clientList.search')}
      initialText={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      returnKeyType="search"
      leading={
        <View className="-mr-1 pl-3">
          <Icon name="search" />
        </View>
      }
      trailing={
        !isEmpty && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('clientList.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
