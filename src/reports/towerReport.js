import { describeLocation, joinParts } from '../domain/labels';
import { KEY_MEASURE_KEYS } from '../domain/projectText';
import { describeGrid, listValueOptions } from '../domain/tower/towerLabels';
import { listFigureDefinitions } from './parts/projectRows';
import { listTowerDefinitions, renderTowerSheets } from './parts/towerSheets';
import { renderKeyFigures } from './project/overview';

/** `viewLabel` names the block on screen, and is null when the project has only one grid. */
export const buildTowerReport = (
  { project, grid, viewLabel, valueKey, referenceMetrics },
  unit,
) => {
  const valueLabel = listValueOptions(unit).find(
    option => option.value === valueKey,
  ).label;
  const gridTitle = joinParts([`${valueLabel} by floor`, viewLabel]);
  return {
    title: project.name,
    subtitle: describeLocation(project),
    summary: joinParts([gridTitle, describeGrid(grid, project)]),
    tags: [viewLabel, describeGrid(grid, project)],
    dataMonth: referenceMetrics?.endMonth,
    renderBody: () => [
      referenceMetrics &&
        renderKeyFigures({ project, metrics: referenceMetrics }, unit),
      renderTowerSheets({
        grid,
        title: gridTitle,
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
