import type { ReactNode } from 'react';

import { DuePreview } from '../../../components/deadlines/DuePreview';
import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { Notice } from '../../../components/primitives/Notice';
import type { ClientDraft } from '../../../domain/clientDraft';
import { getExpiryDate, getRenewalDueDate, getRenewedLicenseDate } from '../../../domain/deadlineRules';
import { getLicenseTerm, isLicenseDateCorrection, replaceClient } from '../../../domain/renewal';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';

interface RenewalPreviewProps {
  form: Form<ClientDraft>;
  storedCase: ClientCase | undefined;
}

/** Shows what saving the draft's license date would do to the client's renewal. */
export function RenewalPreview({ form: { draft, updateDraft }, storedCase }: RenewalPreviewProps): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const today = useToday();
  const { licenseDate, isAnotherLicense } = draft;
  const storedTerm = storedCase && getLicenseTerm(storedCase);
  if (licenseDate === null)
    return storedTerm && <Notice tone="warning" message={t('clientProfile.noLicenseDate')} />;

  const expiryDate = getExpiryDate(licenseDate);
  const editedCase =
    storedCase && replaceClient(storedCase, { ...storedCase.client, licenseDate }, { isAnotherLicense });
  const movedFiledOn =
    storedTerm && isLicenseDateCorrection(storedTerm.licenseDate, licenseDate)
      ? storedTerm.renewalFiledOn
      : null;
  const startsNextTerm = storedTerm && licenseDate === getRenewedLicenseDate(storedTerm.expiryDate);

  return (
    <>
      {licenseDate > today && !startsNextTerm && (
        <Notice tone="warning" message={t('clientEditor.futureLicenseDate')} />
      )}
      <DuePreview
        subject={t('clientEditor.renewalPreview', { date: formatCalendarDate(expiryDate) })}
        dueDate={getRenewalDueDate(expiryDate)}
        filedOn={editedCase && getLicenseTerm(editedCase)?.renewalFiledOn}
      />
      {movedFiledOn ? (
        <>
          {!isAnotherLicense && (
            <Notice
              tone="warning"
              message={t('clientEditor.renewalMarkMoves', { date: formatCalendarDate(movedFiledOn) })}
            />
          )}
          <CheckboxRow
            label={t('clientEditor.anotherLicense')}
            isChecked={isAnotherLicense}
            onToggle={() => updateDraft({ isAnotherLicense: !isAnotherLicense })}
          />
        </>
      ) : null}
    </>
  );
}
