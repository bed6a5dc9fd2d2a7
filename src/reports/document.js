import { formatDay, formatMonth } from '../domain/dates';
import { joinParts } from '../domain/labels';
import { listAuthorDetails } from '../domain/preparedBy';
import {
  INDEPENDENCE_NOTICE,
  LICENCE_NOTICE,
  SAMPLE_NOTICE,
} from '../domain/sourceNotice';
import { html } from './html';
import { renderPill } from './parts/figures';
import { renderHeading } from './parts/layout';
import { REPORT_KINDS } from './reportKinds';
import { SAMPLE_PAGE_RULES, STYLE_SHEET } from './styleSheet';

const renderBanner = (
  report,
  { createdAt, savedAt, isSample, dataMonthText },
) => html`
  <header class="banner">
    <div class="masthead">
      <span class="brand">Storeyline</span>
      <span
        >${joinParts([REPORT_KINDS[report.kind].label, formatDay(createdAt)])}</span
      >
    </div>
    <h1>${report.title}</h1>
    <p class="subtitle">${report.subtitle}</p>
    <div class="tags">
      ${[...report.tags, dataMonthText].filter(Boolean).map(tag => html`<span class="pill on-banner">${tag}</span>`)}
      ${savedAt && renderPill(`Saved on ${formatDay(savedAt)}`, 'notice')}
      ${isSample && renderPill('Sample data', 'notice')}
    </div>
  </header>
`;

const renderParty = (label, [name, ...details]) => html`
  <div>
    <p class="label">${label}</p>
    <strong>${name}</strong>
    <p>${joinParts(details)}</p>
  </div>
`;

const renderParties = ({ preparedBy, clientName, note }) => {
  const parties = [
    clientName && renderParty('Prepared for', [clientName]),
    preparedBy && renderParty('Prepared by', listAuthorDetails(preparedBy)),
  ].filter(Boolean);
  if (parties.length === 0 && !note) {
    return null;
  }
  return html`
    <div class="parties">
      ${parties.length > 0 && html`<div class="row">${parties}</div>`}
      ${note && html`<div class="message"><span class="note">${note}</span></div>`}
    </div>
  `;
};

const renderClosing = ({ definitions }, { isSample, dataMonthText }) => html`
  <section class="block">
    ${renderHeading({ title: 'How to read this report' })}
    <div class="definitions">
      ${definitions.map(({ label, explanation }) => html`<small><strong>${label}.</strong> ${explanation}</small>`)}
    </div>
    <footer>
      ${isSample && html`<small class="notice"><strong>${SAMPLE_NOTICE}</strong></small>`}
      <small>${dataMonthText && `${dataMonthText}.`} ${LICENCE_NOTICE}</small>
      <small>${INDEPENDENCE_NOTICE}</small>
    </footer>
  </section>
`;

/**
 * The whole HTML document of `report`.
 *
 * @param {object} details
 * @param {string} details.createdAt An ISO timestamp.
 * @param {?string} [details.savedAt] When the data was cached, if it is a cached copy.
 * @param {object} [details.dataset] The /dataset response. A cached report can be older than it.
 * @param {?object} [details.preparedBy]
 * @param {string} [details.clientName]
 * @param {string} [details.note]
 */
export const renderDocument = (report, details) => {
  const dataMonth = report.dataMonth ?? details.dataset?.asOfMonth;
  const provenance = {
    createdAt: details.createdAt,
    savedAt: details.savedAt,
    isSample: details.dataset?.isSample,
    dataMonthText: dataMonth && `Data to ${formatMonth(dataMonth)}`,
  };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${report.title}</title>
        <style>
          ${[STYLE_SHEET, provenance.isSample && SAMPLE_PAGE_RULES]}
        </style>
      </head>
      <body>
        ${renderBanner(report, provenance)} ${renderParties(details)}
        ${report.renderBody()} ${renderClosing(report, provenance)}
      </body>
    </html>`;
};
