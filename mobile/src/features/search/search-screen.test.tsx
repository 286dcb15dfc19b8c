import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../../../../test/support/render-app';

test('opens an item', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Search for an object'), 'pila');
  fireEvent.press(await screen.findByText('Battery'));
  fireEvent.press(await screen.findByLabelText('Add bookmark'));
  fireEvent.press(await screen.findByText('Find nearest point'));
  expect(screen).toHavePathname('/centres');
});
