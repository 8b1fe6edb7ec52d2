import { upsertOrder } from './orderPages';

const buildOrder = (number) => ({ id: `order-${number}`, number });
const listNumbers = (data) => data.pages.map((page) => page.items.map((item) => item.number));

const PARTLY_LOADED_LIST = {
  pageParams: [null, 'second'],
  pages: [
    { items: [9, 7].map(buildOrder), next_cursor: 'second' },
    { items: [5, 3].map(buildOrder), next_cursor: 'third' },
  ],
};

it.each([
  [
    10,
    [
      [10, 9, 7],
      [5, 3],
    ],
  ],
  [
    7,
    [
      [9, 7],
      [5, 3],
    ],
  ],
  [
    4,
    [
      [9, 7],
      [5, 4, 3],
    ],
  ],
  [
    1,
    [
      [9, 7],
      [5, 3],
    ],
  ],
])('upserts order %d to give %j', (number, expectedNumbers) => {
  expect(listNumbers(upsertOrder(PARTLY_LOADED_LIST, buildOrder(number)))).toEqual(expectedNumbers);
});
