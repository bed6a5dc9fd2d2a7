import { fireEvent, render, screen } from '@testing-library/react-native';

import { MoneyField } from './MoneyField';

test('shows thousands separators', () => {
  render(<MoneyField label="Price" value="1250000" />);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,250,000');
});

test.each([
  ['1,2500', '12500'],
  ['S$1,200,000.50', '1200000'],
  ['007', '7'],
  ['0', '0'],
  ['', ''],
])('reports the text "%s" as "%s"', (text, expectedDigits) => {
  const onChangeText = jest.fn();
  render(<MoneyField label="Price" value="1" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Price'), text);
  expect(onChangeText).toHaveBeenCalledWith(expectedDigits);
});
