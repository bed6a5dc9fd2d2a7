import { buildRequestUrl, parseRequestParams } from './requestUrl';

test.each([
  ['sorts parameters', { rank: 'yield', lat: 1.3 }, '/scan?lat=1.3&rank=yield'],
  ['omits empty values', { a: null, b: undefined, c: '', d: [] }, '/scan'],
  ['keeps zero', { minVolume: 0 }, '/scan?minVolume=0'],
  ['repeats an array', { district: [9, 3] }, '/scan?district=3&district=9'],
  ['escapes text', { q: 'a&b=%' }, '/scan?q=a%26b%3D%25'],
])('buildRequestUrl %s', (_, params, expectedUrl) => {
  expect(buildRequestUrl({ path: '/scan', params })).toBe(expectedUrl);
});

test('parseRequestParams restores escaped text', () => {
  const params = { period: '24', q: 'a,b&c=?%' };

  expect(
    parseRequestParams(buildRequestUrl({ path: '/scan', params })),
  ).toEqual(params);
});
