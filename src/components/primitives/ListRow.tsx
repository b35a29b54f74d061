import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName, IconTile } from './Icon';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** A value or badge at the end of the title line. */
  accessory?: ReactNode;
}

export function ListRow({ title, onPress, detail, icon, accessory }: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {icon && <IconTile name={icon} />}
      <View className="flex-1">
        <SplitRow>
          <Text className="shrink font-strong">{title}</Text>
          {accessory}
        </SplitRow>
        {detail ? <Text className="text-secondary text-muted">{detail}</Text> : null}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
