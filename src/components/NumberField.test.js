import { fireEvent, render, screen } from '@testing-library/react-native';

import { NumberField } from './NumberField';

test.each([
  ['2.75%', true, '2.75'],
  ['2,', true, '2.'],
  ['1,200', true, '1200'],
  ['-1', true, '-1'],
  ['2.5', false, '2.5'],
])(
  'reports "%s" (hasDecimals: %s) as "%s"',
  (text, hasDecimals, expectedText) => {
    const onChangeText = jest.fn();
    render(
      <NumberField
        label="Rate"
        value=""
        hasDecimals={hasDecimals}
        onChangeText={onChangeText}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Rate'), text);
    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  },
);
