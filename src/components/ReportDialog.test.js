import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { useReportDialog } from '../hooks/useReportDialog';
import { createDeferred } from '../testing/deferred';
import { renderScreen } from '../testing/renderScreen';
import { buildProjectContent } from '../testing/reportFixtures';
import { createTestDevice } from '../testing/testDevice';
import { ActionButton } from './ActionButton';
import { SampleDataPill } from './SampleDataPill';

const CONTENT = buildProjectContent();

const ExportScreen = () => {
  const { pdfAction, reportDialog } = useReportDialog({
    content: CONTENT,
    queries: [],
  });
  return (
    <>
      <SampleDataPill />
      <ActionButton {...pdfAction} />
      {reportDialog}
    </>
  );
};

const getButton = name => screen.getByRole('button', { name });
const pressButton = name =>
  act(async () => {
    fireEvent.press(getButton(name));
  });
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const openDialog = async options => {
  const device = await createTestDevice({
    routes: { '/dataset': { isSample: true } },
    ...options,
  });
  await renderScreen(device, ExportScreen);
  await screen.findByText('Sample data');
  await pressButton('PDF');
  return device;
};

const createPdf = async () => {
  await pressButton('Create PDF');
  await screen.findByText('Your PDF is ready');
};

/** Opens the dialog on a device whose conversions last until `conversion` is resolved. */
const openSlowDialog = async () => {
  const conversion = createDeferred();
  const device = await openDialog({
    overrideAdapters: ({ pdf }) => ({
      pdf: {
        createPdf: file => conversion.promise.then(() => pdf.createPdf(file)),
      },
    }),
  });
  const finishConversion = async () => {
    await act(async () => conversion.resolve());
    await screen.findByText('Your PDF is ready');
  };
  return { device, finishConversion };
};

/** iOS reports that a hidden modal is gone; the test renderer does not. */
const finishDismissal = async () => {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () => modal?.props.onDismiss());
};

test('the stored title names the client', async () => {
  const device = await openDialog();
  await typeText(/^Client name/, ' Example Client ');
  await createPdf();
  expect(device.getUserData().reports).toMatchObject([
    { kind: 'project', title: 'Alder Court, for Example Client' },
  ]);
});

test('progress shows during the conversion', async () => {
  const { finishConversion } = await openSlowDialog();
  await pressButton('Create PDF');
  expect(
    screen.getByRole('progressbar', { name: 'Creating your PDF' }),
  ).toBeOnTheScreen();
  await finishConversion();
});

test('a double press creates one PDF', async () => {
  const { device, finishConversion } = await openSlowDialog();
  const button = getButton('Create PDF');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await finishConversion();

  expect(device.controls.getState().createdFileNames).toHaveLength(1);
});

test('the dialog cannot be closed during the conversion', async () => {
  const { finishConversion } = await openSlowDialog();
  await pressButton('Create PDF');
  await pressButton('Close');
  expect(screen.getByText('Creating your PDF…')).toBeOnTheScreen();
  await finishConversion();
});

describe.each([
  ['diskFull', /out of space/],
  ['timeout', /took too long/],
  ['failed', /didn't work/],
])('after a %s error', (fileFailure, expectedMessage) => {
  const failConversion = async () => {
    const device = await openDialog({ initialState: { fileFailure } });
    await pressButton('Create PDF');
    await screen.findByText('The PDF was not created');
    return device;
  };

  test('the dialog says why', async () => {
    await failConversion();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('no report is listed', async () => {
    const device = await failConversion();
    expect(device.getUserData().reports).toEqual([]);
  });
});

test('a note survives a failure', async () => {
  await openDialog({ initialState: { fileFailure: 'failed' } });
  await typeText(/^Note/, 'See page 3');
  await pressButton('Create PDF');
  await screen.findByText('The PDF was not created');
  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('See page 3');
});

test('a note survives closing the dialog', async () => {
  await openDialog();
  await typeText(/^Note/, 'See page 3');
  await pressButton('Cancel');
  await pressButton('PDF');
  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('See page 3');
});

test("the next report does not inherit the previous client's name", async () => {
  await openDialog();
  await typeText(/^Client name/, 'Example Client');
  await createPdf();
  await pressButton('Close');
  await pressButton('PDF');
  expect(screen.getByLabelText(/^Client name/)).toHaveDisplayValue('');
});

test('a note over 500 characters is refused', async () => {
  await openDialog();
  await typeText(/^Note/, 'x'.repeat(501));
  await pressButton('Create PDF');
  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
});

test('Share hands over the file under the kind and title', async () => {
  const device = await openDialog();
  await createPdf();
  await pressButton('Share');
  await finishDismissal();
  expect(device.controls.getState().sharedFileNames).toEqual([
    'Project report - Alder Court.pdf',
  ]);
});

test('Open waits for the dismissal of the modal only on iOS', async () => {
  const device = await openDialog();
  await createPdf();
  await pressButton('Open');
  expect(device.controls.getState().openedFileNames).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1,
  );
});
