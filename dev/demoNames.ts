import type { Client, Language } from '../src/domain/types';

const PLACES = [
  ['Aoba', '青葉'],
  ['Hokusei', '北星'],
  ['Sakura', 'さくら'],
  ['Midori', 'みどり'],
  ['Minato', 'みなと'],
  ['Kawase', '川瀬'],
  ['Takumi', '匠'],
  ['Nishio', '西尾'],
  ['Asahi', '朝日'],
  ['Musashi', '武蔵'],
  ['Tsubasa', 'つばさ'],
  ['Fujimi', '富士見'],
  ['Kotobuki', '寿'],
] as const;

const BUSINESSES = [
  ['Construction', '建設', ['buildingConstruction', 'carpentry']],
  ['Civil Works', '土木', ['civilEngineering', 'scaffoldingEarthwork', 'paving']],
  ['Painting', '塗装', ['painting', 'waterproofing']],
  ['Landscaping', '造園', ['landscaping']],
  ['Electric', '電設', ['electrical', 'telecommunications']],
  ['Roofing', '瓦工業', ['roofing', 'sheetMetal']],
  ['Interiors', '内装', ['interiorFinishing']],
  ['Plumbing', '設備', ['plumbing', 'waterFacilities']],
  ['Steel', '鉄工', ['steelStructure', 'rebar']],
  ['Demolition', '解体', ['demolition']],
  ['Glass', '硝子', ['glazing', 'doorsWindows']],
] as const;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns an invented company, different for each `index`. */
export function getDemoCompany(index: number, language: Language): Pick<Client, 'tradeName' | 'trades'> {
  const [englishPlace, japanesePlace] = getCyclicItem(PLACES, index);
  const [englishBusiness, japaneseBusiness, trades] = getCyclicItem(BUSINESSES, index);
  const cycleIndex = Math.floor(index / (PLACES.length * BUSINESSES.length));
  const englishName = `${englishPlace} ${englishBusiness}${cycleIndex > 0 ? ` No. ${cycleIndex + 1}` : ''}`;
  const stem = `${cycleIndex > 0 ? `第${cycleIndex + 1}` : ''}${japanesePlace}${japaneseBusiness}`;
  const japaneseName = getCyclicItem([`株式会社${stem}`, `${stem}株式会社`, `有限会社${stem}`], index);
  return { tradeName: language === 'ja' ? japaneseName : englishName, trades };
}
