import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { UncontrolledTextInput } from './UncontrolledTextInput';

test('makes the typed text its defaultValue when the font scale changes', () => {
  render(<UncontrolledTextInput aria-label="Text" defaultValue="Park" onChangeText={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Text'), 'Park walk');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } }));

  expect(screen.getByLabelText('Text')).toHaveProp('defaultValue', 'Park walk');
});
