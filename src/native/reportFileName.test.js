import { assertFileName, createSharedFileName } from './reportFileName';

test.each(['../user.pdf', 'a/b.pdf', '.pdf', '', 'report.txt'])(
  'rejects the file name %p',
  fileName => {
    expect(() => assertFileName(fileName)).toThrow('fileName');
  },
);

test.each([
  ["D'Leedon (24 months)", "D'Leedon (24 months).pdf"],
  ['<b>R&D</b> / 家', 'b R&D b 家.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Yield 3% #1?', 'Yield 3 1.pdf'],
  ['Family.pdf', 'Family.pdf'],
  ['///', 'Report.pdf'],
  ['家'.repeat(200), `${'家'.repeat(60)}.pdf`],
])('shares the title %p as %p', (title, expectedName) => {
  expect(createSharedFileName(title)).toBe(expectedName);
});
