import { createStandInAdapters } from './standInAdapters';

const REPORT = { html: '<p>A</p>', fileName: 'a.pdf' };

test('reports the initial connectivity and then each change', async () => {
  const { adapters, controls } = createStandInAdapters();
  const listener = jest.fn();
  adapters.connectivity.subscribe(listener);
  await Promise.resolve();

  controls.setState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('returns no position when location is denied', async () => {
  const { adapters } = createStandInAdapters({
    initialState: { locationStatus: 'denied' },
  });

  expect(await adapters.location.readDevicePosition()).toEqual({
    status: 'denied',
  });
});

test('advances the clock', () => {
  const { adapters, controls } = createStandInAdapters({
    initialState: { fixedTime: 1000 },
  });

  controls.advanceTime(500);

  expect(adapters.clock.getTime()).toBe(1500);
});

test('leaves no file when the disk is full', async () => {
  const { adapters } = createStandInAdapters({
    initialState: { fileFailure: 'diskFull' },
  });

  await expect(adapters.pdf.createPdf(REPORT)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect(await adapters.files.hasFile('a.pdf')).toBe(false);
});

test.each(['fileMissing', 'noViewer'])(
  'fails to open a report with %s',
  async code => {
    const { adapters, controls } = createStandInAdapters();
    await adapters.pdf.createPdf(REPORT);

    controls.setState({ fileFailure: code });

    await expect(adapters.files.openFile('a.pdf')).rejects.toMatchObject({
      code,
    });
  },
);
