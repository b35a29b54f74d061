import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { Badge } from '../../../components/primitives/Badge';
import { RowsCard } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import type { SelfCheckGroup } from '../../../domain/catalog';
import { useLocale } from '../../../i18n/LocaleContext';

interface RequirementGroupCardProps {
  group: SelfCheckGroup;
  checkedIds: readonly string[];
  onToggle: (itemId: string) => void;
}

export function RequirementGroupCard({ group, checkedIds, onToggle }: RequirementGroupCardProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <RowsCard>
      <View className="py-3">
        <SplitRow>
          <CardTitle title={group.label[language]} />
          <Badge tone="primary" label={t(`selfCheck.${group.rule}`)} />
        </SplitRow>
      </View>
      {group.items.map(({ id, label, legalBasis }) => (
        <CheckboxRow
          key={id}
          label={label[language]}
          detail={legalBasis[language]}
          isChecked={checkedIds.includes(id)}
          onToggle={() => onToggle(id)}
        />
      ))}
      {group.note && <Text className="py-3 text-secondary text-muted">{group.note[language]}</Text>}
    </RowsCard>
  );
}
