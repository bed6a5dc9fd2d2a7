import { html } from './html';

test('markup in a value is escaped', () => {
  expect(String(html`<p>${'<b>R&D</b> / 家'}</p>`)).toBe(
    '<p>&lt;b&gt;R&amp;D&lt;/b&gt; / 家</p>',
  );
});

test('a value cannot end a quoted attribute', () => {
  expect(String(html`<p title="${`"'`}"></p>`)).toBe(
    '<p title="&quot;&#39;"></p>',
  );
});

test('a nested template is escaped only once', () => {
  const name = html`<b>${'R&D'}</b>`;
  expect(String(html`<p>${name}</p>`)).toBe('<p><b>R&amp;D</b></p>');
});

test('the items of nested arrays are escaped and concatenated', () => {
  expect(String(html`${['<', ['>', html`<br />`]]}`)).toBe('&lt;&gt;<br />');
});

test('an object that imitates markup is escaped', () => {
  const imitation = { source: '<b>', toString: () => '<b>' };
  expect(String(html`${imitation}`)).toBe('&lt;b&gt;');
});

test('null, undefined and false are omitted, and zero is not', () => {
  expect(String(html`${[null, undefined, false, 0]}`)).toBe('0');
});
