import { buildCompareReport } from './compareReport';
import { renderDocument } from './document';
import { buildPriceCheckReport } from './priceCheckReport';
import { buildProjectReport } from './projectReport';
import { buildScanReport, buildShortlistReport } from './rankingReports';
import { buildTowerReport } from './towerReport';

/**
 * Each builder takes `(content, unit)` and returns `{title, subtitle, summary, tags, dataMonth,
 * renderBody, definitions}`. `summary` tells the user what the PDF will hold, and `definitions`
 * is `[{label, explanation}]`.
 */
const REPORT_BUILDERS = {
  project: buildProjectReport,
  tower: buildTowerReport,
  scan: buildScanReport,
  compare: buildCompareReport,
  shortlist: buildShortlistReport,
  priceCheck: buildPriceCheckReport,
};

/** Describes the report of `content`, which is a `kind` with the data that a screen shows. */
export const buildReport = (content, unit) => ({
  kind: content.kind,
  ...REPORT_BUILDERS[content.kind](content, unit),
});

/** The `{kind, title, html}` that `services.reports.createReport` prints. See `renderDocument`. */
export const renderReport = (report, details) => ({
  kind: report.kind,
  title: details.clientName
    ? `${report.title}, for ${details.clientName}`
    : report.title,
  html: renderDocument(report, details).toString(),
});
