import { DOCUMENT_TEMPLATES } from '../domain/catalog';
import type { ChecklistItem, Language, Procedure } from '../domain/types';
import type { Locale } from './locale';

interface ItemTexts {
  label: string;
  formNumber?: string;
  note?: string;
}

/** Returns the catalog's texts for a template item, and the stored label for a custom one. */
export function getItemTexts(item: ChecklistItem, procedure: Procedure, language: Language): ItemTexts {
  const template = DOCUMENT_TEMPLATES[procedure].find(({ id }) => id === item.id);
  if (!template) return { label: item.label };
  return {
    label: template.label[language],
    formNumber: template.formNumber?.[language],
    note: template.note?.[language],
  };
}

/** Writes a plain-text message that asks a client for `missingItems`. */
export function formatDocumentRequest(
  { t, language }: Locale,
  tradeName: string,
  procedure: Procedure,
  missingItems: readonly ChecklistItem[],
): string {
  const itemLines = missingItems.map((item) => {
    const { label, formNumber } = getItemTexts(item, procedure, language);
    return formNumber
      ? t('documentRequest.itemWithForm', { label, formNumber })
      : t('documentRequest.item', { label });
  });
  return [
    t('documentRequest.greeting', { name: tradeName }),
    t('documentRequest.introduction', { purpose: t(`documentRequest.${procedure}`) }),
    itemLines.join('\n'),
    t('documentRequest.closing'),
  ].join('\n\n');
}
