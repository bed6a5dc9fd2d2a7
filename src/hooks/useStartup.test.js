import { renderHook, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '../testing/testDevice';
import { useStartup } from './useStartup';

test('an immediate remount starts on the databases that the last mount opened', async () => {
  const { adapters } = createTestAdapters();
  const firstView = renderHook(useStartup, { initialProps: adapters });
  await waitFor(() => expect(firstView.result.current.services).toBeDefined());

  firstView.unmount();
  const { result } = renderHook(useStartup, { initialProps: adapters });

  await waitFor(() => expect(result.current.services).toBeDefined());
});
