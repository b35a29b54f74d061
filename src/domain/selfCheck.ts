import { SELF_CHECK_CATALOG, type SelfCheckGroup } from './catalog';
import {
  type LicenseType,
  type Progress,
  SELF_CHECK_AREAS,
  type SelfCheckArea,
  type SelfCheckResult,
  type Timestamp,
} from './types';

export interface SelfCheckAnswers {
  licenseType: LicenseType;
  /** The checked item ids of every area and both license types. */
  checkedIds: readonly string[];
}

/** The answers of one interview across all four areas. */
export interface Interview extends SelfCheckAnswers {
  id: string;
  clientId: string | null;
  createdAt: Timestamp;
}

function listItemIds(groups: readonly SelfCheckGroup[]): string[] {
  return groups.flatMap(({ items }) => items.map(({ id }) => id));
}

export function dependsOnLicenseType(area: SelfCheckArea): boolean {
  return SELF_CHECK_CATALOG[area].groups.some(({ licenseType }) => licenseType !== null);
}

export function listApplicableGroups(area: SelfCheckArea, answers: SelfCheckAnswers): SelfCheckGroup[] {
  return SELF_CHECK_CATALOG[area].groups.filter(
    ({ licenseType, appliesWhenAnyChecked }) =>
      (licenseType === null || licenseType === answers.licenseType) &&
      (appliesWhenAnyChecked === null || appliesWhenAnyChecked.some((id) => answers.checkedIds.includes(id))),
  );
}

export function getAreaProgress(area: SelfCheckArea, answers: SelfCheckAnswers): Progress {
  const itemIds = listItemIds(listApplicableGroups(area, answers));
  return {
    checkedCount: itemIds.filter((id) => answers.checkedIds.includes(id)).length,
    totalCount: itemIds.length,
  };
}

export function listAnsweredAreas(answers: SelfCheckAnswers): SelfCheckArea[] {
  return SELF_CHECK_AREAS.filter((area) => getAreaProgress(area, answers).checkedCount > 0);
}

/** Splits an interview into one result per area. The result ids derive from the interview id. */
export function splitInterview({
  id,
  clientId,
  licenseType,
  checkedIds,
  createdAt,
}: Interview): SelfCheckResult[] {
  return SELF_CHECK_AREAS.map((area) => ({
    id: `${id}:${area}`,
    interviewId: id,
    clientId,
    area,
    licenseType,
    checkedIds: listItemIds(SELF_CHECK_CATALOG[area].groups).filter((itemId) => checkedIds.includes(itemId)),
    createdAt,
  }));
}

/** Merges stored results into their interviews, in insertion order. */
export function listInterviews(results: readonly SelfCheckResult[]): Interview[] {
  const interviews = new Map<string, Interview>();
  for (const { interviewId: id, clientId, licenseType, checkedIds, createdAt } of results) {
    const mergedIds = [...(interviews.get(id)?.checkedIds ?? []), ...checkedIds];
    interviews.set(id, { id, clientId, licenseType, checkedIds: mergedIds, createdAt });
  }
  return [...interviews.values()];
}
