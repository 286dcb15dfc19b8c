import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../../../../test/support/render-app';
import { bookmarksStore } from '../bookmarks/bookmarks-store';

test('"Find nearest point" opens Centres filtered to the stream', async () => {
  await renderApp({ url: '/item/battery' });
  fireEvent.press(screen.getByText('Find nearest point'));
  expect(await screen.findByRole('radio', { name: 'Batteries', checked: true })).toBeOnTheScreen();
});

test('a kerbside item offers neither the finder nor home pickup', async () => {
  await renderApp({ url: '/item/glass-jar' });
  expect(screen.getByRole('heading', { name: 'Glass' })).toBeOnTheScreen();
  expect(screen.queryByText('Find nearest point')).toBeNull();
  expect(screen.queryByText('Home pickup')).toBeNull();
});

test('lists the parts that go to another stream', async () => {
  await renderApp({ url: '/item/glass-jar' });
  expect(screen.getByLabelText('Sort these separately')).toHaveTextContent(
    /Metal cap or lid.*Plastic and metal/,
  );
});

test('choosing a case changes the answer and its basis', async () => {
  await renderApp({ url: '/item/pizza-box' });
  expect(screen.getByText(/Reported for Rome: Abitare a Roma, December 2024/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Greasy/ }));
  expect(screen.getByRole('heading', { name: 'Organic' })).toBeOnTheScreen();
  expect(screen.getByText(/AMA’s own guidance/)).toBeOnTheScreen();
});

test('names the colour of the old bins', async () => {
  await renderApp({ url: '/item/pizza-box' });
  expect(screen.getByText(/Old paper bins are white/)).toBeOnTheScreen();
});

test('a second press of the bookmark toggle removes the bookmark at once', async () => {
  const { runtime } = await renderApp({ url: '/item/sofa' });
  fireEvent.press(screen.getByLabelText('Add bookmark'));
  fireEvent.press(await screen.findByLabelText('Remove bookmark'));
  await screen.findByLabelText('Add bookmark');
  expect(runtime.stores.get(bookmarksStore).getState().bookmarks).toEqual([]);
});

test('shares the link of the selected case', async () => {
  const { services } = await renderApp({ url: '/item/pizza-box' });
  fireEvent.press(screen.getByRole('radio', { name: /Greasy/ }));
  await act(async () => fireEvent.press(screen.getByLabelText('Share link')));
  expect(services.links.sharePath).toHaveBeenCalledWith(
    'Pizza box',
    expect.stringContaining('/item/pizza-box?case=greasy'),
  );
});

test('the last step offers home pickup for an item that qualifies', async () => {
  await renderApp({ url: '/item/sofa' });
  expect(screen.getByLabelText('How to dispose of it')).toHaveTextContent(
    /Or book a home pickup\.$/,
  );
});

test('the home pickup link opens the article, whose phone number starts a call', async () => {
  const { services } = await renderApp({ url: '/item/sofa' });
  fireEvent.press(screen.getByText('Home pickup'));
  fireEvent.press(await screen.findByText('060606'));
  expect(services.links.openUrl).toHaveBeenCalledWith('tel:060606');
});

test.each(['no-such-item', 'constructor'])('the unknown id %s leads to Search', async (id) => {
  await renderApp({ url: `/item/${id}` });
  expect(screen.getByText('This item is not in the guide')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Go to Search'));
  expect(screen).toHavePathname('/');
});

test('a stream lists what goes in, what does not, and its items', async () => {
  await renderApp({ url: '/stream/glass' });
  expect(screen.getByLabelText('What goes in')).toHaveTextContent(/Glass bottles/);
  expect(screen.getByLabelText('What does not')).toHaveTextContent(/Mirrors/);
  fireEvent.press(await screen.findByText('Glass jar'));
  expect(screen).toHavePathname('/item/glass-jar');
});
