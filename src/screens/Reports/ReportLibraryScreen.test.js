import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { createTestDevice } from '../../testing/testDevice';
import { ReportLibraryScreen } from './ReportLibraryScreen';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const routes = { '/dataset': { isSample: true } };

const renderReports = async device => {
  await renderScreen(device, ReportLibraryScreen);
  await screen.findByText('Sample data');
};

const renderOneReport = async ({
  title = 'Family',
  fileFailure = null,
} = {}) => {
  const device = await createTestDevice({
    routes,
    initialState: { fixedTime: new Date(2026, 9, 15, 12).getTime() },
  });
  await device.services.reports.createReport({
    kind: 'compare',
    title,
    html: 'x'.repeat(2048),
  });
  device.controls.setState({ fileFailure });
  await renderReports(device);
  return device;
};

test('without reports it says how to create one', async () => {
  await renderReports(await createTestDevice({ routes }));
  expect(screen.getByText(/^Look for the PDF button/)).toBeOnTheScreen();
});

test('a report shows its title, date and size', async () => {
  await renderOneReport();
  expect(screen.getByTestId('report-card')).toHaveTextContent(
    /Family.*15 Oct 2026 · 2 KB/,
  );
});

test('a title with markup is shared under a safe file name', async () => {
  const device = await renderOneReport({ title: '<b>R&D</b> / 家' });
  await pressButton(/^Share/);
  expect(device.controls.getState().sharedFileNames).toEqual([
    'Comparison - b R&D b 家.pdf',
  ]);
});

test('cancelling a deletion keeps the report', async () => {
  const device = await renderOneReport();
  await pressButton('Delete Family');
  await pressButton('Cancel');
  expect(device.getUserData().reports).toHaveLength(1);
});

test('confirming a deletion removes the report', async () => {
  await renderOneReport();
  await pressButton('Delete Family');
  await pressButton('Delete');
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test.each([
  ['noViewer', /^Open Family/, /No app on this device can open PDFs/],
  ['fileMissing', /^Open Family/, /no longer on this device/],
  ['diskFull', /^Share/, /out of space/],
  ['failed', /^Share/, /didn't work/],
])(
  'a %s error is explained',
  async (fileFailure, buttonName, expectedMessage) => {
    const device = await renderOneReport({ fileFailure });
    await pressButton(buttonName);
    expect(device.listToastMessages()).toEqual([
      expect.stringMatching(expectedMessage),
    ]);
  },
);

test('a report whose file is missing leaves the list', async () => {
  await renderOneReport({ fileFailure: 'fileMissing' });
  await pressButton(/^Open Family/);
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('a report stays when there is no viewer', async () => {
  const device = await renderOneReport({ fileFailure: 'noViewer' });
  await pressButton(/^Open Family/);
  expect(device.getUserData().reports).toHaveLength(1);
});
