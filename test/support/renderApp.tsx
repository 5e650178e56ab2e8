import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakePdfExporter } from '../fakes/createFakePdfExporter';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { parseGas } from './gases';
import { createEvaluation, createPatient } from './records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

/** Renders the app with React Native's own components, on fakes that hold "Bed 4" and one gas. */
export async function renderApp() {
  const services = { repository: createFakeRepository(), pdfExporter: createFakePdfExporter() };
  await services.repository.savePatient(
    createPatient('4'),
    createEvaluation('e', '4', '09:00', parseGas('7.14/20/116')),
  );
  render(<App services={services} />);
  await screen.findByTestId('input-ph');
  return services;
}

function pressElement(element) {
  return act(async () => fireEvent.press(element));
}

export async function pressById(testId) {
  await pressElement(await screen.findByTestId(testId));
}

export async function pressByText(text) {
  await pressElement(await screen.findByText(text));
}

export async function fillInputs(values) {
  for (const [field, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByTestId(`input-${field}`), text);
  }
}
