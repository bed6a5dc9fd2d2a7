import { Card } from '../../components/Card';
import { MetricTile, MetricTileGrid } from '../../components/MetricTile';
import {
  formatArea,
  formatCompactSgd,
  formatPriceRate,
} from '../../domain/format';
import { calculateSaleMedians } from '../../domain/saleSummary';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';

/** The medians of the quarter's `sales`; nothing when there are too few for a median. */
export const QuarterMedians = ({ sales }) => {
  const unit = useUnit();
  const { isPhone } = useLayout();
  const medians = calculateSaleMedians(sales);
  return (
    medians && (
      <Card>
        <MetricTileGrid>
          <MetricTile
            label={`Median ${unit}`}
            value={formatPriceRate(medians.medianPsf, unit)}
          />
          <MetricTile
            label="Median price"
            value={formatCompactSgd(medians.medianPrice)}
          />
          {!isPhone && (
            <MetricTile
              label="Median size"
              value={formatArea(medians.medianAreaSqft, unit)}
            />
          )}
        </MetricTileGrid>
      </Card>
    )
  );
};
