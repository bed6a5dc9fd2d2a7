import { useCallback, useRef, useState } from 'react';

import { interpretDevicePosition } from '../domain/rankings/scanPoint';
import { useServices } from './useServices';

/**
 * The centre of the scan: a place, or the device's position. A failed position keeps the previous
 * `point` and sets `notice`. A place chosen while `isLocating` wins over the late position.
 */
export const useScanPoint = () => {
  const { location } = useServices().adapters;
  const [state, setState] = useState({
    point: null,
    notice: null,
    isLocating: false,
  });
  const latestRequestRef = useRef(0);

  const selectPlace = useCallback(place => {
    latestRequestRef.current += 1;
    setState({ point: place, notice: null, isLocating: false });
  }, []);

  const locateDevice = useCallback(async () => {
    latestRequestRef.current += 1;
    const requestNumber = latestRequestRef.current;
    setState(({ point }) => ({ point, notice: null, isLocating: true }));
    const { point, notice } = interpretDevicePosition(
      await location.readDevicePosition(),
    );
    if (requestNumber === latestRequestRef.current) {
      setState(previous => ({
        point: point ?? previous.point,
        notice,
        isLocating: false,
      }));
    }
  }, [location]);

  return { ...state, selectPlace, locateDevice };
};
