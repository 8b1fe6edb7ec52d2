import { searchAreas } from './kuwaitAreas';

it.each([
  ['الاحمدي', 'ahmadi'],
  ['السالميه', 'salmiya'],
  ['salmiyah', 'salmiya'],
  ['al salmiya', 'salmiya'],
  ['umm al hayman', 'ali-sabah-al-salem'],
  ['Sabah A', 'sabah-al-salem'],
])('finds %s as %s', (searchText, expectedId) => {
  expect(searchAreas(searchText).map((area) => area.id)).toContain(expectedId);
});

it('finds nothing for an unknown name', () => {
  expect(searchAreas('Atlantis')).toEqual([]);
});

it('lists each governorate as one run of areas', () => {
  const ids = searchAreas('').map((area) => area.governorate_id);

  expect(ids.filter((id, index) => id !== ids[index - 1])).toHaveLength(6);
});
