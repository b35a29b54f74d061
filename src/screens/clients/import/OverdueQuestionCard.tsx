import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioGroup } from '../../../components/fields/RadioGroup';
import { Card } from '../../../components/primitives/Card';
import { Text } from '../../../components/primitives/Text';
import { useLocale } from '../../../i18n/LocaleContext';
import { mergeClassNames } from '../../../theme/mergeClassNames';

const ANSWERS = ['filed', 'unfiled'] as const;

export type OverdueAnswer = (typeof ANSWERS)[number];

interface OverdueQuestionCardProps {
  count: number;
  answer: OverdueAnswer | null;
  onChange: (answer: OverdueAnswer) => void;
}

export function OverdueQuestionCard({ count, answer, onChange }: OverdueQuestionCardProps): ReactNode {
  const { t } = useLocale();
  const question = t('clientImport.overdueQuestion', { count });
  return (
    <Card className={mergeClassNames('gap-2', answer === null && 'border-primary')}>
      <View>
        <Text className="font-strong">{question}</Text>
        <Text className="text-secondary text-muted">{t('clientImport.overdueHint')}</Text>
      </View>
      <RadioGroup
        variant="buttons"
        label={question}
        options={ANSWERS}
        value={answer}
        getOptionLabel={(option) => t(`clientImport.${option}`)}
        onChange={onChange}
      />
    </Card>
  );
}
