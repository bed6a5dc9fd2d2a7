import { formatDistance } from '../../domain/format';
import {
  describeDistanceBasis,
  SCHOOL_DISTANCE_NOTICE,
} from '../../domain/projectText';
import { html } from '../html';
import { renderFootnote, renderSection } from '../parts/layout';
import { buildFigureColumns, renderProjectDetail } from '../parts/projectRows';
import {
  renderNameCell,
  renderTable,
  renderTableSection,
} from '../parts/table';

const COMPARABLE_KEYS = ['distance', 'price', 'rent', 'volume', 'yield'];

const renderPlaces = (title, places) =>
  renderTable(
    [
      { title, renderCell: place => place.name },
      {
        title: 'Distance',
        align: 'right',
        widthPct: 20,
        renderCell: place => formatDistance(place.distanceKm),
      },
    ],
    places,
  );

export const renderNearby = (
  project,
  { stations, schools, comparables },
  unit,
) => [
  renderSection(
    { title: 'Nearby', subtitle: describeDistanceBasis(project) },
    html`
      <div class="row">
        <div>${renderPlaces('Nearest stations', stations)}</div>
        <div>
          ${renderPlaces('Primary schools within 2 km', schools)}
          ${renderFootnote(schools.length > 0 ? SCHOOL_DISTANCE_NOTICE : 'None within 2 km.')}
        </div>
      </div>
    `,
  ),
  renderTableSection({
    title: 'Similar projects nearby',
    subtitle: 'In the last 12 months',
    rows: comparables,
    columns: [
      {
        title: 'Project',
        renderCell: row =>
          renderNameCell(row.project.name, renderProjectDetail(row)),
      },
      ...buildFigureColumns({ keys: COMPARABLE_KEYS, rows: comparables, unit }),
    ],
  }),
];
