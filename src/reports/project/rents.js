import { max } from 'd3-array';

import { formatPeriod } from '../../domain/dates';
import { formatFigure, formatSgd } from '../../domain/format';
import { describeBedrooms } from '../../domain/labels';
import { buildRentSeries } from '../../domain/projectCharts';
import { getAreaUnitLabel } from '../../domain/units';
import { renderBar } from '../parts/figures';
import { PAGE_WIDTH, renderSection, renderSectionRow } from '../parts/layout';
import { renderLineChartSvg } from '../parts/lineChart';
import { renderTableSection } from '../parts/table';

const CHART_HEIGHT = 170;

const renderBedroomRents = (bedroomRents, metrics) => {
  const highestRent = max(bedroomRents, entry => entry.medianRent);
  return renderTableSection({
    title: 'Median rent by bedrooms',
    subtitle: `Leases from ${formatPeriod(metrics)}`,
    rows: bedroomRents,
    columns: [
      { title: 'Home', renderCell: entry => describeBedrooms(entry.bedrooms) },
      {
        title: 'Leases',
        align: 'right',
        widthPct: 16,
        renderCell: entry => formatFigure(entry.rentalCount),
      },
      {
        renderCell: entry =>
          entry.medianRent !== null &&
          renderBar({ length: entry.medianRent / highestRent }),
      },
      {
        title: 'A month',
        align: 'right',
        widthPct: 20,
        isStrong: true,
        renderCell: entry => formatSgd(entry.medianRent),
      },
    ],
  });
};

/** The rent trend beside the rents by bedrooms. Either is omitted without enough leases. */
export const renderRents = ({ quarterlyRent, bedroomRents, metrics }, unit) => {
  const series = buildRentSeries(quarterlyRent, unit);
  const hasBedroomRents = bedroomRents.length > 0;
  const chart =
    series &&
    renderSection(
      {
        title: `Monthly rent per ${getAreaUnitLabel(unit)}`,
        subtitle: 'Quarterly median',
      },
      renderLineChartSvg({
        series,
        width: hasBedroomRents ? PAGE_WIDTH / 2 : PAGE_WIDTH,
        height: CHART_HEIGHT,
        formatY: value => formatSgd(value, 2),
      }),
    );
  return (
    (chart !== null || hasBedroomRents) &&
    renderSectionRow([chart, renderBedroomRents(bedroomRents, metrics)])
  );
};
