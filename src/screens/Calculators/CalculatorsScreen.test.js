import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { createTestDevice } from '../../testing/testDevice';
import { CalculatorsScreen } from './CalculatorsScreen';

const renderCalculators = async params => {
  const device = await createTestDevice({
    routes: { '/dataset': { isSample: true } },
  });
  await renderScreen(device, CalculatorsScreen, params);
  // The header's request is the screen's only asynchronous update.
  await screen.findByText('Sample data');
};

const enterText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const pressControl = (role, name) =>
  fireEvent.press(screen.getByRole(role, { name }));

const queryHeadline = () => screen.queryByTestId('headline-figure');

test('the route selects the calculator and prefills it', async () => {
  await renderCalculators({
    calculator: 'yield',
    price: 1_000_000,
    monthlyRent: 4000,
  });
  expect(queryHeadline()).toHaveTextContent(/Gross yield4\.80%/);
});

test('an example amount fills the empty field', async () => {
  await renderCalculators();
  pressControl('button', '$1,500,000');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,500,000');
});

test('an invalid field removes the result', async () => {
  await renderCalculators({ price: 1_000_000 });
  enterText('Interest rate', '16');
  expect(queryHeadline()).toBeNull();
});

test('an emptied field shows its message', async () => {
  await renderCalculators({ price: 1_000_000 });
  enterText('Loan tenure', '');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a loan tenure',
  );
});

test('the price and loan terms carry over to another calculator', async () => {
  await renderCalculators({ price: 1_000_000 });
  enterText('Interest rate', '3');
  pressControl('tab', 'Buying costs');
  expect(screen.getByText('$3,557')).toBeOnTheScreen();
});

test('"More options" holds the fields that are not essential', async () => {
  await renderCalculators({ calculator: 'yield' });
  expect(screen.queryByLabelText('Annual value')).toBeNull();
  pressControl('button', 'More options');
  expect(screen.getByLabelText('Annual value')).toBeOnTheScreen();
});

test('an invalid field that is collapsed can be revealed', async () => {
  await renderCalculators({ price: 1_000_000 });
  enterText('Interest rate', '16');
  pressControl('tab', 'Buying costs');
  pressControl('button', 'Show the field');
  expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('16');
});

test('an invalid field of another calculator does not block the result', async () => {
  await renderCalculators({ calculator: 'buyingCosts', price: 1_000_000 });
  enterText('Age', '5');
  pressControl('tab', 'Mortgage');
  expect(queryHeadline()).toBeOnTheScreen();
});

test.each([
  ['mortgage', { 'Interest rate': '0', 'Loan tenure': '1' }],
  ['mortgage', { 'Down payment': '100' }],
  ['yield', { 'Monthly rent': '1' }],
  ['buyingCosts', { Age: '99' }],
  ['affordability', { 'Monthly income': '0' }],
  ['affordability', { 'Monthly income': '1', 'Cash and CPF savings': '0' }],
])(
  '%s shows only finite figures for a price of 1 and %j',
  async (calculator, textByLabel) => {
    await renderCalculators({ calculator, price: 1 });
    Object.entries(textByLabel).forEach(entry => enterText(...entry));
    expect(queryHeadline()).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity|undefined|n\/a/)).toBeNull();
  },
);
