import { describeLocation, joinParts } from '../domain/labels';
import { KEY_MEASURE_KEYS } from '../domain/projectText';
import { describeGrid } from '../domain/tower/towerLabels';
import { listFigureDefinitions } from './parts/projectRows';
import {
  describeSheetContent,
  isTallGrid,
  listTowerDefinitions,
  renderTowerSheets,
} from './parts/towerSheets';
import { renderKeyFigures, renderPriceChart } from './project/overview';

/** `viewLabel` names the block on screen, and is null when the project has only one grid. */
export const buildTowerReport = (
  { project, sales, grid, viewLabel, valueKey, referenceMetrics },
  unit,
) => {
  return {
    title: project.name,
    subtitle: describeLocation(project),
    summary: joinParts([
      describeSheetContent({ viewLabel, valueKey, unit }),
      describeGrid(grid, project),
    ]),
    tags: [viewLabel, describeGrid(grid, project)],
    dataMonth: referenceMetrics?.endMonth,
    renderBody: () => [
      referenceMetrics &&
        renderKeyFigures({ project, metrics: referenceMetrics }, unit),
      // A tall grid starts on a page of its own, which leaves room for the chart.
      isTallGrid(grid) && renderPriceChart(sales, unit),
      renderTowerSheets({
        grid,
        viewLabel,
        referenceMetrics,
        valueKey,
        unit,
      }),
    ],
    definitions: [
      ...listTowerDefinitions(grid.hasStacks),
      ...(referenceMetrics
        ? listFigureDefinitions({
            keys: ['price', ...KEY_MEASURE_KEYS],
            rows: [],
            unit,
          })
        : []),
    ],
  };
};
