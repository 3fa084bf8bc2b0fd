import { fireEvent, render, screen } from '@testing-library/react-native';

import { ComponentProviders as wrapper } from '../../../test/app/ComponentProviders';
import { CodeField } from './CodeField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

describe('TextField', () => {
  test('translates an error that is a translation key', () => {
    render(<TextField label="Name" error="common:query.errorTitle" />, { wrapper });

    expect(screen.getByRole('alert')).toHaveTextContent("This couldn't be loaded");
  });

  test('shows an error that is already translated unchanged', () => {
    render(<TextField label="Time" error="02:30 does not exist. Choose another." />, { wrapper });

    expect(screen.getByRole('alert')).toHaveTextContent('02:30 does not exist. Choose another.');
  });

  test('reveals a secret on request', () => {
    render(<TextField label="Password" isSecret />, { wrapper });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('keeps private text out of autofill and suggestions', () => {
    render(<TextField label="Name" isPrivate />, { wrapper });

    expect(screen.getByLabelText('Name').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      importantForAutofill: 'no',
      textContentType: 'none',
    });
  });
});

describe('CodeField', () => {
  test('reports typed text in upper case', () => {
    const onChange = jest.fn();
    render(<CodeField label="Code" length={4} value="" onChange={onChange} />, { wrapper });

    fireEvent.changeText(screen.getByLabelText('Code'), '7k2q');

    expect(onChange).toHaveBeenCalledWith('7K2Q');
  });

  test('empties its boxes when the value is reset', () => {
    render(<CodeField label="Code" length={4} value="7K2Q" onChange={jest.fn()} />, { wrapper });
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('7K2Q');

    screen.rerender(<CodeField label="Code" length={4} value="" onChange={jest.fn()} />);

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });
});

test('SelectField reports the option picked on its wheel', () => {
  const onChange = jest.fn();
  const options = [{ value: 'passport', label: 'Passport' }];
  render(<SelectField label="ID type" options={options} value={null} onChange={onChange} />, {
    wrapper,
  });

  fireEvent.press(screen.getByRole('combobox', { name: 'ID type' }));
  fireEvent(screen.getByTestId('ID type picker'), 'valueChange', 'passport');

  expect(onChange).toHaveBeenCalledWith('passport');
});
