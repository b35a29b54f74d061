import type { AppMeta, LanguageSetting } from '../domain/types';
import type { SqlDatabase } from './sqlDatabase';

interface AppMetaRow {
  disclaimerAccepted: 0 | 1;
  language: LanguageSetting;
}

export async function selectAppMeta(database: SqlDatabase): Promise<AppMeta> {
  const [row] = await database.getAllAsync<AppMetaRow>('SELECT disclaimerAccepted, language FROM appMeta');
  if (!row) throw new Error('Table appMeta must have 1 row, got 0');
  return { disclaimerAccepted: row.disclaimerAccepted === 1, language: row.language };
}

export async function updateAppMeta(database: SqlDatabase, appMeta: AppMeta): Promise<void> {
  await database.runAsync('UPDATE appMeta SET disclaimerAccepted = ?, language = ?', [
    Number(appMeta.disclaimerAccepted),
    appMeta.language,
  ]);
}
