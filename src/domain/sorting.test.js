import { sortRows, toggleSort } from './sorting';

test.each([
  ['asc', [1, 3, null]],
  ['desc', [3, 1, null]],
])('null sorts last in %s order', (order, expected) => {
  expect(sortRows([null, 1, 3], value => value, order)).toEqual(expected);
});

test('equal values keep their order', () => {
  expect(sortRows(['bb', 'aa', 'c'], text => text.length, 'desc')).toEqual([
    'bb',
    'aa',
    'c',
  ]);
});

test('toggling the sorted column reverses its order', () => {
  expect(toggleSort({ key: 'price', order: 'desc' }, 'price')).toEqual({
    key: 'price',
    order: 'asc',
  });
});

test('toggling another column uses its default order', () => {
  expect(
    toggleSort({ key: 'price', order: 'desc' }, 'distance', 'asc'),
  ).toEqual({ key: 'distance', order: 'asc' });
});
