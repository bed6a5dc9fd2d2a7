import { getDebugApiBaseUrl, getReleaseApiBaseUrl } from './apiBaseUrl';

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  ['http://laptop.local:8081/index.bundle', 'http://laptop.local:8000'],
  ['http://[fe80::1]:8081/index.bundle', 'http://[fe80::1]:8000'],
  ['file:///Storeyline.app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s calls %s', (scriptUrl, expectedUrl) => {
  expect(getDebugApiBaseUrl(scriptUrl)).toBe(expectedUrl);
});

test('a release build uses the configured URL without its trailing slash', () => {
  expect(getReleaseApiBaseUrl('https://example.com/api/')).toBe(
    'https://example.com/api',
  );
});

test.each([
  '',
  undefined,
  'http://example.com',
  'https://',
  'https://example.com?a=1',
])('a release build rejects the URL %p', url => {
  expect(() => getReleaseApiBaseUrl(url)).toThrow('apiBaseUrl in app.json');
});
