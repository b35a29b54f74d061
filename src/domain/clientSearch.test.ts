import { buildCase } from '../../test/support/builders';
import { hasDuplicateName, searchClientCases } from './clientSearch';

function listMatchingNames(clients, query, statusFilter?) {
  return searchClientCases(clients.map(buildCase), query, statusFilter).map(({ client }) => client.tradeName);
}

describe('searchClientCases', () => {
  it.each([
    ['ud', '株式会社ＵＤ建設'],
    ['サクラ', 'さくら塗装'],
    ['ｻｸﾗ', 'さくら塗装'],
    ['青葉 建設', '青葉建設'],
  ])('matches the query %s to the name %s', (query, tradeName) => {
    expect(listMatchingNames([{ tradeName }, { tradeName: 'Other' }], query)).toEqual([tradeName]);
  });

  it.each(['般-5', '般‐5', '般－５', '12345', '5第123'])(
    'matches the query %s to （般ー５）第１２３４５号',
    (query) => {
      expect(
        listMatchingNames(
          [{ tradeName: 'Aoba', licenseNumber: '（般ー５）第１２３４５号' }, { tradeName: 'Other' }],
          query,
        ),
      ).toEqual(['Aoba']);
    },
  );

  it('filters by status', () => {
    expect(
      listMatchingNames([{ tradeName: 'Aoba', status: 'retainer' }, { status: 'prospect' }], '', 'retainer'),
    ).toEqual(['Aoba']);
  });

  it('sorts by name, ignoring a leading corporate form', () => {
    const clients = ['みなと電設株式会社', '有限会社さくら塗装', '㈱カワセ', '株式会社あおば'].map(
      (tradeName) => ({ tradeName }),
    );

    expect(listMatchingNames(clients, '')).toEqual([
      '株式会社あおば',
      '㈱カワセ',
      '有限会社さくら塗装',
      'みなと電設株式会社',
    ]);
  });
});

describe('hasDuplicateName', () => {
  it.each([
    ['other', 'ＡＯＢＡ', true],
    ['other', 'Ao', false],
    ['stored', 'Aoba', false],
  ])('for client %s named %s returns %s', (clientId, tradeName, expected) => {
    expect(hasDuplicateName([buildCase({ id: 'stored', tradeName: 'Aoba' })], clientId, tradeName)).toBe(
      expected,
    );
  });
});
