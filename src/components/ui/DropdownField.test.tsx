import { fireEvent, render, screen } from '@testing-library/react-native';

import { DropdownField } from './DropdownField';

test('reports the option that is chosen by its role and name', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'academic', label: 'Academic' },
    { value: 'industry', label: 'Industry' },
  ];
  render(<DropdownField label="Category" options={options} value="academic" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Category, Academic' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Industry' }));

  expect(onChange).toHaveBeenCalledWith('industry');
});
