import { compareStrings, memoizeByIdentity } from './collections';
import { normalizeSearchText } from './searchText';
import type { Client, ClientCase, ClientFields, ClientStatus } from './types';

export type StatusFilter = ClientStatus | 'all';

const LEADING_CORPORATE_FORM_PATTERN =
  /^(?:(?:株式|有限|合同|合資|合名)会社|(?:一般|公益)(?:社団|財団)法人|特定非営利活動法人|(?:事業協同|協同|協業|企業)組合|[(（][株有同資名合][)）]|[㈱㈲㈾㈴])/;

/** Returns the normalized trade name without a leading corporate form such as 株式会社. */
export const getSortKey = memoizeByIdentity((client: Client) =>
  normalizeSearchText(client.tradeName.replace(LEADING_CORPORATE_FORM_PATTERN, '')),
);

export const getNormalizedName = memoizeByIdentity((client: Pick<ClientFields, 'tradeName'>) =>
  normalizeSearchText(client.tradeName),
);

/** Returns the normalized name and license number. Their separator cannot occur in normalized text. */
export const getSearchKey = memoizeByIdentity(
  (client: Pick<ClientFields, 'tradeName' | 'licenseNumber'>) =>
    `${getNormalizedName(client)}\n${normalizeSearchText(client.licenseNumber ?? '')}`,
);

const sortClientCases = memoizeByIdentity((clientCases: readonly ClientCase[]) =>
  clientCases
    .map((clientCase) => ({ clientCase, sortKey: getSortKey(clientCase.client) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ clientCase }) => clientCase),
);

/** Lists the cases whose name or license number contains `query`, sorted by name. */
export function searchClientCases(
  clientCases: readonly ClientCase[],
  query: string,
  statusFilter: StatusFilter = 'all',
): ClientCase[] {
  const normalizedQuery = normalizeSearchText(query);
  return sortClientCases(clientCases).filter(
    ({ client }) =>
      (statusFilter === 'all' || client.status === statusFilter) &&
      getSearchKey(client).includes(normalizedQuery),
  );
}

/** Reports whether a client other than `clientId` has the name `tradeName`. */
export function hasDuplicateName(
  clientCases: readonly ClientCase[],
  clientId: string,
  tradeName: string,
): boolean {
  const normalizedName = normalizeSearchText(tradeName);
  return (
    normalizedName !== '' &&
    clientCases.some(({ client }) => client.id !== clientId && getNormalizedName(client) === normalizedName)
  );
}
