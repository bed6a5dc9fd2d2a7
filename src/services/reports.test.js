import { createDeferred } from '../testing/deferred';
import { createTestDevice } from '../testing/testDevice';

const REQUEST = { kind: 'compare', title: '<b>R&D</b> / 家', html: '<p>1</p>' };

let device, reports;

beforeEach(async () => {
  device = await createTestDevice();
  ({ reports } = device.services);
});

test('reports are listed newest first after a restart', async () => {
  const first = await reports.createReport(REQUEST);
  const second = await reports.createReport(REQUEST);

  await device.restart();

  expect(device.getUserData().reports).toEqual([second, first]);
});

test('a failed PDF leaves no record', async () => {
  device.controls.setState({ fileFailure: 'diskFull' });

  await expect(reports.createReport(REQUEST)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect(device.getUserData().reports).toEqual([]);
});

test('a record that cannot be stored leaves no file', async () => {
  device.controls.setState({ isDatabaseFull: true });

  await expect(reports.createReport(REQUEST)).rejects.toThrow('disk is full');

  const [fileName] = device.controls.getState().createdFileNames;
  expect(await device.adapters.files.hasFile(fileName)).toBe(false);
});

test('deleting a report removes its file and its record', async () => {
  const { id, fileName } = await reports.createReport(REQUEST);

  await reports.deleteReport(id);

  expect(await device.adapters.files.hasFile(fileName)).toBe(false);
  expect(device.getUserData().reports).toEqual([]);
});

test('a report that finishes after sign-out is not shown to the guest', async () => {
  const pdfFile = createDeferred();
  device.adapters.pdf.createPdf = () => pdfFile.promise;
  await device.signIn();
  const generation = reports.createReport(REQUEST);
  await device.services.session.signOut();

  pdfFile.resolve({ sizeBytes: 1 });
  await generation;

  expect(device.getUserData().reports).toEqual([]);
});

test('emptying every "Prepared by" field removes the details', async () => {
  await reports.savePreparedBy({ name: 'Agent' });

  await reports.savePreparedBy({ name: '  ' });

  expect(device.getUserData().preparedBy).toBeNull();
});
