import type { Area, AreaList, BilingualName } from '@/api/generated';
import bundledAreaList from '@/api/generatedAreas.json';
import { getLanguage } from '@/i18n/i18n';
import { foldSearchText } from '@/utils/textNormalization';

export const AREA_LIST: AreaList = bundledAreaList;

const ARTICLE = /(^|[\s-])(al[\s-]|el[\s-]|ال)/g;
const PUNCTUATION = /[\s'’-]/g;

const areasById = new Map(AREA_LIST.areas.map((area) => [area.id, area]));

export function getLocalName(names: BilingualName): string {
  return names[`name_${getLanguage()}`];
}

export function findArea(areaId: string): Area | undefined {
  return areasById.get(areaId);
}

/** An area that a newer server added is shown by its id, which is its English name. */
export function getAreaName(areaId: string): string {
  const area = findArea(areaId);
  return area ? getLocalName(area) : areaId;
}

export function getGovernorateName(area: Area): string | undefined {
  const governorate = AREA_LIST.governorates.find(({ id }) => id === area.governorate_id);
  return governorate && getLocalName(governorate);
}

function buildNameKey(name: string): string {
  return foldSearchText(name).replace(ARTICLE, '').replace(PUNCTUATION, '');
}

let searchIndex: { area: Area; keys: string[] }[] | undefined;

/** Matches names and aliases in both languages. Areas of one governorate are adjacent. */
export function searchAreas(searchText: string): Area[] {
  searchIndex ??= AREA_LIST.areas.map((area) => {
    const names = [area.name_en, area.name_ar, ...area.aliases];
    // The plain form matches while an article is half typed, as in "Sabah A".
    return { area, keys: [...names.map(buildNameKey), ...names.map(foldSearchText)] };
  });
  const terms = [buildNameKey(searchText), foldSearchText(searchText)];
  return searchIndex
    .filter(({ keys }) => keys.some((key) => terms.some((term) => key.includes(term))))
    .map(({ area }) => area);
}
