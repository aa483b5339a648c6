import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';

import { DropdownField } from './DropdownField';

const options = [
  { value: 'academic', label: 'Academic' },
  { value: 'industry', label: 'Industry' },
];

test('reports the option that is chosen by its role and name', async () => {
  const onChange = jest.fn();

  render(<DropdownField label="Category" options={options} value="academic" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Category, Academic' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Industry' }));

  expect(onChange).toHaveBeenCalledWith('industry');
});

test('offers the options in an action sheet while VoiceOver is on', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, select) => select(options.indexOf('Industry')));
  const onChange = jest.fn();
  render(<DropdownField label="Category" options={options} value="academic" onChange={onChange} />);
  await act(() => Promise.resolve());

  fireEvent.press(screen.getByRole('button', { name: 'Category, Academic' }));

  expect(onChange).toHaveBeenCalledWith('industry');
});
