import type { ReactNode } from 'react';

import {
  AUTHORITIES,
  type Authority,
  LICENSE_TYPES,
  type LicenseType,
  type Procedure,
  PROCEDURES,
} from '../../domain/types';
import { useLocale } from '../../i18n/LocaleContext';
import type { ChoiceProps } from './choice';
import { RadioGroup } from './RadioGroup';

type SegmentsProps<Value> = Pick<ChoiceProps<Value>, 'value' | 'onChange'>;

export function AuthoritySegments(props: SegmentsProps<Authority>): ReactNode {
  const { t } = useLocale();
  return (
    <RadioGroup
      {...props}
      variant="segments"
      label={t('field.authority')}
      options={AUTHORITIES}
      getOptionLabel={(authority) => t(`authority.${authority}`)}
    />
  );
}

export function LicenseTypeSegments(props: SegmentsProps<LicenseType>): ReactNode {
  const { t } = useLocale();
  return (
    <RadioGroup
      {...props}
      variant="segments"
      label={t('field.licenseType')}
      options={LICENSE_TYPES}
      getOptionLabel={(licenseType) => t(`licenseType.${licenseType}`)}
    />
  );
}

export function ProcedureSegments(props: SegmentsProps<Procedure>): ReactNode {
  const { t } = useLocale();
  return (
    <RadioGroup
      {...props}
      variant="compactSegments"
      label={t('field.procedure')}
      options={PROCEDURES}
      getOptionLabel={(procedure) => t(`procedure.${procedure}`)}
    />
  );
}
