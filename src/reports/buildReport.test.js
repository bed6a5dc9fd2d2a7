import { range } from 'd3-array';

import { LICENCE_NOTICE, SAMPLE_NOTICE } from '../domain/sourceNotice';
import { buildDeal } from '../testing/rankingFixtures';
import {
  buildCompareContent,
  buildPriceCheckContent,
  buildProjectContent,
  buildSale,
  buildScanContent,
  buildShortlistContent,
  buildTowerContent,
} from '../testing/reportFixtures';
import { buildReport, renderReport } from './buildReport';

const MARKUP_NAME = '<b>R&D</b> / 家';
const ESCAPED_NAME = '&lt;b&gt;R&amp;D&lt;/b&gt; / 家';

const renderHtml = (content, { unit = 'psf', ...details } = {}) =>
  renderReport(buildReport(content, unit), {
    createdAt: '2026-10-15T12:00:00',
    dataset: { asOfMonth: '2026-09', isSample: false },
    ...details,
  }).html;

const renderText = (content, details) =>
  renderHtml(content, details)
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const countMatches = (text, pattern) => text.split(pattern).length - 1;

describe.each([
  ['project', buildProjectContent],
  ['tower', buildTowerContent],
  ['scan', buildScanContent],
  ['compare', buildCompareContent],
  ['shortlist', buildShortlistContent],
  ['price check', buildPriceCheckContent],
])('a %s report', (_kind, buildContent) => {
  test('carries the data month and the source notice', () => {
    expect(renderText(buildContent())).toContain(
      `Data to Sep 2026. ${LICENCE_NOTICE}`,
    );
  });

  test('labels sample data', () => {
    expect(
      renderText(buildContent(), { dataset: { isSample: true } }),
    ).toContain(SAMPLE_NOTICE);
  });

  test('converts rates to psm', () => {
    expect(renderText(buildContent(), { unit: 'psm' })).toContain('$21,528');
  });

  test('names no imperial unit in psm', () => {
    expect(renderText(buildContent(), { unit: 'psm' })).not.toMatch(
      /psf|sq ft/,
    );
  });

  test('keeps markup in a name as text', () => {
    const html = renderHtml(buildContent({ name: MARKUP_NAME }));
    expect(html).toContain(ESCAPED_NAME);
    expect(html).not.toContain('<b>');
  });

  test('leaks no missing value', () => {
    expect(renderHtml(buildContent())).not.toMatch(
      /NaN|undefined|null|Infinity|\[object/,
    );
  });
});

describe('the first page', () => {
  const content = buildProjectContent();

  test('has no label for data that is real and current', () => {
    expect(renderHtml(content)).not.toMatch(/Sample data|Saved on/);
  });

  test('dates a cached copy', () => {
    expect(renderText(content, { savedAt: '2026-10-03T12:00:00' })).toContain(
      'Saved on 3 Oct 2026',
    );
  });

  test("gives a cached copy's own data month, not the newer dataset's", () => {
    expect(
      renderText(content, { dataset: { asOfMonth: '2026-12' } }),
    ).toContain('Data to Sep 2026');
  });

  test('prints only the Prepared by details that are filled in', () => {
    const preparedBy = {
      name: '',
      agency: 'Example Realty',
      registrationNumber: 'R012345A',
      phone: '',
    };
    expect(renderText(content, { preparedBy })).toContain(
      'Prepared by Example Realty Reg. no. R012345A Median',
    );
  });

  test('keeps markup in the client name, the note and Prepared by as text', () => {
    const html = renderHtml(content, {
      clientName: MARKUP_NAME,
      note: MARKUP_NAME,
      preparedBy: { name: MARKUP_NAME },
    });
    expect(countMatches(html, ESCAPED_NAME)).toBe(3);
  });
});

describe('a project report', () => {
  test('includes the tower grid', () => {
    expect(renderText(buildProjectContent())).toContain(
      'Tower grid · Sale psf',
    );
  });

  test('has no tower grid for landed homes', () => {
    const content = buildProjectContent();
    expect(
      renderText({
        ...content,
        project: { ...content.project, type: 'landed' },
      }),
    ).not.toContain('Tower grid');
  });

  test('states the cap on its sales', () => {
    const sales = range(41).map(() => buildSale());
    expect(renderText(buildProjectContent({ sales }))).toContain(
      'The latest 40 of 41 sales',
    );
  });

  test('drops the oldest sales at the cap', () => {
    const sales = [
      buildSale({ date: '2022-01-01', price: 1_234_567 }),
      ...range(40).map(() => buildSale()),
    ];
    expect(renderText(buildProjectContent({ sales }))).not.toContain(
      '$1,234,567',
    );
  });

  test('states the cap on its blocks', () => {
    const sales = range(6).map(index =>
      buildSale({ block: String(index + 1), stack: '01' }),
    );
    expect(renderText(buildProjectContent({ sales }))).toContain(
      'The first 4 of 6 grids',
    );
  });

  test('names the parts that could not be loaded', () => {
    expect(renderText(buildProjectContent({ rentals: undefined }))).toContain(
      'Not available when this report was made: rental contracts.',
    );
  });
});

describe('a tower report', () => {
  test('shows the cell value chosen on screen', () => {
    expect(renderText(buildTowerContent({ valueKey: 'price' }))).toContain(
      '$2.00m',
    );
  });

  test('prints each stack of a wide tower exactly once', () => {
    const sales = range(40).map(index =>
      buildSale({ stack: String(index + 1), psf: 3001 + index }),
    );
    const values = renderText(buildTowerContent({ sales })).match(/3,0\d\d/g);
    expect(values).toEqual(sales.map(sale => sale.psf.toLocaleString('en-US')));
  });
});

describe('a ranking report', () => {
  test('numbers 100 rows consecutively across its tables', () => {
    const text = renderText(buildScanContent({ rowCount: 100 }));
    expect(text.match(/\d+ Alder Court \d+(?= D3)/g)).toEqual(
      range(1, 101).map(position => `${position} Alder Court ${position}`),
    );
  });

  test('repeats the header for each page of rows', () => {
    expect(
      countMatches(renderHtml(buildScanContent({ rowCount: 100 })), '<thead>'),
    ).toBe(5);
  });

  test('lists its filters', () => {
    const criteria = { maxPrice: 1_800_000, tenure: 'freehold' };
    expect(renderText(buildShortlistContent({ criteria }))).toContain(
      'Up to $1.80m Freehold',
    );
  });

  test('shows the sale behind a deal', () => {
    expect(
      renderText(buildShortlistContent({ rowFields: { deal: buildDeal() } })),
    ).toContain('$1,500,000 · $1,500 psf');
  });

  test("describes the device's position by the nearest project", () => {
    expect(
      renderText(buildScanContent({ point: { kind: 'device' } })),
    ).toContain('Within 1 km of a point about 400 m from Alder Court 1');
  });
});

describe('a comparison report', () => {
  test('names a project that has no figures', () => {
    expect(
      renderText(buildCompareContent({ unsavedIds: ['cedar-park'] })),
    ).toContain('No figures for: Cedar Park (needs connection).');
  });

  test('repeats no colour within a price chart', () => {
    const content = buildCompareContent({
      metricsByName: Object.fromEntries(
        range(20).map(index => [`Alder ${index}`, {}]),
      ),
    });
    // Rows 0 and 10 share a colour, and have the longest series.
    [0, 10].forEach(index =>
      content.rows[index].quarterlyPsf.push({
        quarter: '2026Q3',
        medianPsf: 2100,
      }),
    );
    const colorCounts = renderHtml(content)
      .match(/<svg.*?<\/svg>/gs)
      .map(
        chart =>
          new Set(chart.match(/stroke="#\w+"(?=\s+stroke-width="2")/g)).size,
      );
    expect(colorCounts).toEqual([5, 5, 5, 5]);
  });

  test('does not highlight a gain that the unit mix distorts', () => {
    const metricsByName = {
      Alder: { capitalGainPct: 30, hasUnitMixChanged: true },
      Birch: { capitalGainPct: 4 },
    };
    expect(renderText(buildCompareContent({ metricsByName }))).toContain(
      'Best capital gain, except † +4.0% Birch',
    );
  });
});

describe('a price check report', () => {
  test('assesses the asking price', () => {
    expect(
      renderText(buildPriceCheckContent({ askingPrice: 2_200_000 })),
    ).toContain('Asking price is above the likely range');
  });

  test('says that it is not a formal valuation', () => {
    expect(renderText(buildPriceCheckContent())).toContain(
      'not a formal valuation',
    );
  });
});
