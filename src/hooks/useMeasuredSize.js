import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has been laid out. */
export const useMeasuredSize = () => {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen measures zero; keeping the last size avoids a redraw on return.
    if (width > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
};
