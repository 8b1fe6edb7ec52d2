import { serializeBoundedCache } from './cachePersistence';

function persistQueries(dataItems) {
  const queries = dataItems.map((data, index) => ({
    queryKey: [index],
    state: { data, dataUpdatedAt: index },
  }));
  return serializeBoundedCache({
    buster: '',
    timestamp: 0,
    clientState: { mutations: [], queries },
  });
}

const LARGE_DETAILS = Array(5_000).fill({ notes: 'ن'.repeat(1_000) });
const LONG_LIST = { pages: Array(250).fill({ items: [] }), pageParams: Array(250).fill('cursor') };

it('stays below the 2 MB that Android can read', () => {
  expect(Buffer.byteLength(persistQueries(LARGE_DETAILS))).toBeLessThan(2_000_000);
});

it('keeps lists first, and then the newest queries', () => {
  const { queries } = JSON.parse(persistQueries([LONG_LIST, ...LARGE_DETAILS])).clientState;

  expect(queries.slice(0, 3).map((query) => query.queryKey)).toEqual([[0], [5_000], [4_999]]);
});

it('keeps the first 10 pages of a list', () => {
  const [query] = JSON.parse(persistQueries([LONG_LIST])).clientState.queries;

  expect(query.state.data.pages).toHaveLength(10);
});
