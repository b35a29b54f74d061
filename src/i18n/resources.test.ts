import { createResource } from './resources';

describe('Japanese messages', () => {
  it.each(['免許', 'ライセンス', '特別', '期限切れ'])('never use the term %s', (term) => {
    expect(Object.values(createResource('ja')).filter((message) => message.includes(term))).toEqual([]);
  });
});
