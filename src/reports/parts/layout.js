import { range } from 'd3-array';

import { html } from '../html';

/** The printable width of an A4 page, in CSS pixels. */
export const PAGE_WIDTH = 697;

export const splitIntoGroups = (items, groupSize) =>
  range(0, items.length, groupSize).map(index =>
    items.slice(index, index + groupSize),
  );

export const renderHeading = ({ title, subtitle }) => html`
  <div class="heading">
    <h2>${title}</h2>
    <small>${subtitle}</small>
  </div>
`;

/** Keeps `content` on one page with its optional `title` and `subtitle`. */
export const renderSection = (heading, content) => html`
  <section class="block">
    ${heading.title && renderHeading(heading)} ${content}
  </section>
`;

/** Sections side by side, on one page. */
export const renderSectionRow = sections =>
  html`<div class="block row">${sections}</div>`;

export const renderFootnote = text =>
  html`<small class="footnote">${text}</small>`;
