import { useCallback, useMemo } from 'react';

import { formatIntegerInput } from '../domain/formSchemas';
import {
  buildPriceCheckSchema,
  listSizeOptions,
  listSoldSizes,
  resolveAreaSqft,
  roundArea,
  roundEstimate,
} from '../domain/priceCheck';
import { buildProjectPath } from '../services/projectRequests';
import { useDebouncedValue } from './useDebouncedValue';
import { useLiveForm } from './useLiveForm';
import { useMarketQuery } from './useMarketQuery';
import { useUnit } from './useUnit';

const REQUEST_DELAY_MS = 300;

/**
 * Requests the estimate for `home` (`{areaSqft, floor}`, or null): at once for one of `soldSizes`,
 * otherwise after a pause, since the size may be half typed.
 */
const useEstimate = ({ projectPath, home, soldSizes }) => {
  const debouncedHome = useDebouncedValue(home, REQUEST_DELAY_MS);
  const requestedHome = soldSizes.includes(home?.areaSqft)
    ? home
    : debouncedHome;
  const query = useMarketQuery({
    path: `${projectPath}/estimate`,
    params: requestedHome ?? undefined,
    isEnabled: home !== null && requestedHome !== null,
    keepsPreviousData: true,
  });
  const estimate = useMemo(
    () => query.data && roundEstimate(query.data),
    [query.data],
  );
  return {
    estimateQuery: query,
    estimate,
    isOutdated: query.isPreviousData || home !== requestedHome,
  };
};

/**
 * The form and the requests of "Check a price". The parameters are the route's; all but
 * `projectId` are optional and prefill the form. `isOutdated` is true while `estimate` is still
 * the one for the previous size or floor.
 */
export const usePriceCheck = ({ projectId, areaSqft, floor, askingPrice }) => {
  const unit = useUnit();
  const projectPath = buildProjectPath(projectId);
  const projectQuery = useMarketQuery({ path: projectPath });
  const salesQuery = useMarketQuery({ path: `${projectPath}/transactions` });
  const soldSizes = useMemo(
    () => listSoldSizes(salesQuery.data?.items ?? []),
    [salesQuery.data],
  );

  const form = useLiveForm({
    initialValues: {
      area: areaSqft ? String(roundArea(areaSqft, unit)) : '',
      floor: formatIntegerInput(floor),
      askingPrice: formatIntegerInput(askingPrice),
    },
    buildSchema: useCallback(() => buildPriceCheckSchema(unit), [unit]),
  });

  const typedAreaSqft =
    form.inputs && resolveAreaSqft({ area: form.inputs.area, unit, soldSizes });
  const typedFloor = form.inputs?.floor;
  const home = useMemo(
    () => typedAreaSqft && { areaSqft: typedAreaSqft, floor: typedFloor },
    [typedAreaSqft, typedFloor],
  );
  const estimateState = useEstimate({
    projectPath,
    home,
    soldSizes,
  });

  return {
    form,
    soldSizes,
    sizeOptions: listSizeOptions(soldSizes, unit),
    projectQuery,
    salesQuery,
    ...estimateState,
  };
};
