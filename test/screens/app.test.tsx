import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fillInputs, pressById, pressByText, renderApp } from '../support/renderApp';

// The first render compiles React Native's lazily required modules.
jest.setTimeout(120_000);

async function calculateForBed4() {
  await pressById('row-patient');
  await pressById('picker-row');
  await fillInputs({ ph: '7.25', paco2: '28', pao2: '106', na: '140', cl: '100' });
  await pressById('button-calculate');
  await screen.findByText('Save to Bed 4');
}

async function openBed4() {
  await pressById('tab-patients');
  await pressByText('Bed 4');
}

test('every plot renders on the native SVG components', async () => {
  const consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method));
  const countNativePaths = async testId =>
    (await screen.findByTestId(testId)).findAllByType('RNSVGPath').length;
  await renderApp();
  await openBed4();
  await pressByText('Nomogram');
  fireEvent.press(screen.getByRole('tab', { name: 'pH' }));
  expect(await screen.findByTestId('plot-time')).toHaveTextContent(/Normal 7.35–7.45/);

  await pressById('tab-new');
  await calculateForBed4();
  expect(await countNativePaths('plot-gas-exchange')).toBeGreaterThan(5);
  await pressByText('Acid-base');
  expect(await countNativePaths('plot-nomogram')).toBeGreaterThan(12);
  fireEvent.press(screen.getByRole('button', { name: 'Anion gap' }));
  expect((await screen.findByTestId('plot-gamblegram')).findAllByType('RNSVGRect')).toHaveLength(4);
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});

test('a slow write shows Save as busy, and a double tap saves once', async () => {
  const { repository } = await renderApp();
  await calculateForBed4();
  const releaseWrite = repository.blockNextWrite();
  fireEvent.press(screen.getByTestId('button-save'));
  fireEvent.press(screen.getByTestId('button-save'));
  await screen.findByRole('button', { name: 'Save to Bed 4', busy: true });
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  await act(async () => releaseWrite());
  await screen.findByText('Saved');
  expect(await repository.listEvaluations('4')).toHaveLength(2);
});

test('a failed export keeps the selection, and can be repeated', async () => {
  const { pdfExporter } = await renderApp();
  pdfExporter.sharePdf.mockRejectedValueOnce(new Error('Simulated timeout.'));
  await openBed4();
  await pressById('button-export');
  await pressById('button-share-pdf');
  await screen.findByText('Export failed, try again');
  expect(screen.getByRole('checkbox')).toBeChecked();

  await pressById('button-share-pdf');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Export failed, try again')).toBeNull();
});

test('old PDFs are removed at launch, and by a delete from the screen reader', async () => {
  const { pdfExporter } = await renderApp();
  expect(pdfExporter.deletePdfs).toHaveBeenCalledTimes(1);

  await pressById('tab-patients');
  fireEvent(await screen.findByTestId('patient-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('No patients yet');
  expect(pdfExporter.deletePdfs).toHaveBeenCalledTimes(2);
});

test('a delete cannot be cancelled once it is being written', async () => {
  const { repository } = await renderApp();
  await openBed4();
  fireEvent.press(await screen.findByRole('button', { name: 'Delete patient' }));
  const releaseWrite = repository.blockNextWrite();
  await pressByText('Delete');
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  fireEvent(screen.getByText('Cancel'), 'requestClose');

  await act(async () => releaseWrite());
  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

test("Android's back button asks before it discards typed values", async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressById('tab-patients');
  await pressByText('Add');
  await fillInputs({ label: 'Bed 9' });

  const [, pressBack] = listenerSpy.mock.lastCall;
  await act(async () => pressBack());
  await pressByText('Keep them');
  expect(screen.getByTestId('input-label')).toHaveDisplayValue('Bed 9');

  await act(async () => pressBack());
  await pressByText('Discard');
  expect(screen.queryByTestId('input-label')).toBeNull();
});

test('a half-typed gas survives a failed read', async () => {
  jest.spyOn(console, 'error').mockImplementation(); // React logs each error that a boundary catches.
  const { repository } = await renderApp();
  await fillInputs({ ph: '7.2' });
  jest
    .spyOn(repository, 'listPatients')
    .mockRejectedValueOnce(new Error('Simulated read failure.'));
  await pressById('tab-patients');

  await pressByText('Retry');
  expect(await screen.findByTestId('input-ph')).toHaveDisplayValue('7.2');
  await pressById('tab-patients');
  expect(await screen.findByText('Bed 4')).toBeOnTheScreen();
});
