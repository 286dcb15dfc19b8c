import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startActivityAsync } from 'expo-intent-launcher';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';
import { createEntry } from '../../../../test/support/ama-calendar-samples';
import { createMemoryStorage, serializeStore } from '../../../../test/support/memory-storage';
import { renderApp } from '../../../../test/support/render-app';
import { renderCentre } from '../../../../test/support/render-finder';
import { preferencesStore } from '../preferences/preferences-store';
import { calendarStore } from './calendar-store';
import { calendarFileService } from './export/calendar-file-service';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({
    uri: 'file:///dove-va.ics',
    contentUri: 'content://dove-va.ics',
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const OWN_ENTRIES = [createEntry('organic', [2, 5], '21:00')];

function createStorage({ favouriteDistrictId = 5, ...calendar } = {}) {
  return createMemoryStorage({
    ...serializeStore(preferencesStore, { favouriteDistrictId }),
    ...serializeStore(calendarStore, calendar),
  });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function pickTime(label, hour) {
  const date = new Date(2027, 0, 8, hour);
  await pressControl('button', label);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    await pressControl('button', 'Done');
  }
}

async function answerAlert(label) {
  await act(async () => Alert.alert.mock.lastCall[2].find(({ text }) => text === label).onPress());
}

beforeEach(() => jest.spyOn(Alert, 'alert').mockReset());

describe('district page', () => {
  it('opens on street bins, and shows no door-to-door days as the district’s', async () => {
    await renderApp({ url: '/calendar', storage: createStorage({ favouriteDistrictId: 2 }) });
    expect(screen.getByRole('radio', { name: 'Street bins' })).toBeChecked();
    expect(screen.queryByText(/out by/i)).toBeNull();
  });

  it('labels a sourced calendar, and derives no Next out from it', async () => {
    await renderApp({ url: '/calendar', storage: createStorage({ favouriteDistrictId: 2 }) });
    await pressControl('radio', 'Door to door');
    expect(screen.getByText(/One address on Via Nomentana, not the whole/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /ha-amaroma.*November 2026/ })).toBeOnTheScreen();
    expect(screen.queryByText('Next out')).toBeNull();
  });

  it('does not offer emptying times as a put-out calendar', async () => {
    await renderApp({ url: '/calendar/edit?from=via-tuscolana' });
    expect(screen.queryAllByRole('checkbox', { name: /day$/, checked: true })).toEqual([]);
  });

  it('links a stream on request to Home pickup', async () => {
    await renderApp({ url: '/calendar?district=12' });
    await pressControl('link', /On request – see Home pickup/);
    expect(screen).toHavePathname('/info/home-pickup');
  });

  it.each([
    [{ status: 'reduced' }, 'Reduced service'],
    [{ status: 'unconfirmed' }, 'Unconfirmed: may be closed'],
    [{ closures: [{ from: '2027-01-08', to: '2027-01-31' }] }, /^Closed up to and including/],
  ])('labels a centre with %j as "%s"', async (fields, expectedText) => {
    await renderCentre(fields, { url: '/calendar?district=1' });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the only centre takes garden waste alone, and links to the finder', async () => {
    await renderApp({ url: '/calendar?district=15' });
    expect(screen.getByText(/^Garden waste only/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Find the nearest centre' })).toBeOnTheScreen();
  });

  it('keeps the favourite while another district is viewed', async () => {
    const { runtime } = await renderApp({ url: '/calendar', storage: createStorage() });
    await pressControl('button', 'Change district');
    await pressControl('button', /Municipio IX/);
    expect(screen.getByRole('heading', { name: 'Municipio IX' })).toBeOnTheScreen();
    expect(runtime.stores.get(preferencesStore).getState().favouriteDistrictId).toBe(5);
  });
});

describe('district picker', () => {
  it('finds the district of the position', async () => {
    await renderApp({ url: '/districts' });
    await pressControl('button', 'Use my position');
    await pressControl('button', /Your position/);
    expect(screen.getByRole('heading', { name: 'Municipio I' })).toBeOnTheScreen();
  });

  it.each([
    ['location=failing', /Location is not allowed/],
    ['boundaries=failing', /The district map did not load/],
  ])('says what to do with %s', async (standIns, expectedText) => {
    await renderApp({ url: '/districts', standIns });
    await pressControl('button', 'Use my position');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('sends no neighbourhood name to the geocoder', async () => {
    const geocoder = { geocodeAddress: jest.fn() };
    await renderApp({ url: '/districts', services: { geocoder } });
    fireEvent.changeText(screen.getByRole('searchbox'), 'pigneto');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('Municipio V')).toBeOnTheScreen();
    expect(geocoder.geocodeAddress).not.toHaveBeenCalled();
  });
});

describe('My calendar', () => {
  it('saves days and a time from the platform’s picker', async () => {
    await renderApp({ url: '/calendar' });
    await pressControl('button', 'Create my calendar');
    await pressControl('checkbox', 'Organic, Friday');
    await pickTime('Out by', 21);
    await pressControl('button', 'Save');
    expect(screen.getByText('Tonight: organic, out by 21:00')).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  it('refuses to save days without a time', async () => {
    await renderApp({ url: '/calendar/edit' });
    await pressControl('checkbox', 'Organic, Friday');
    await pressControl('button', 'Save');
    expect(screen.getByText('Enter the time from your leaflet.')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', '/calendar/edit'],
    ['Discard', '/calendar'],
  ])('asks before leaving with changes, and obeys "%s"', async (answer, expectedPath) => {
    await renderApp({ url: '/calendar/edit' });
    await pressControl('checkbox', 'Organic, Friday');
    await act(async () => router.back());
    await answerAlert(answer);
    expect(screen).toHavePathname(expectedPath);
  });

  it('asks before a known calendar replaces the saved one', async () => {
    const storage = createStorage({ ownEntries: OWN_ENTRIES });
    const { runtime } = await renderApp({ url: '/calendar/edit?from=mostacciano', storage });
    await pressControl('button', 'Save');
    await answerAlert('Cancel');
    expect(runtime.stores.get(calendarStore).getState().ownEntries).toEqual(OWN_ENTRIES);
  });

  it('returns to street bins once deleted', async () => {
    await renderApp({ url: '/calendar/edit', storage: createStorage({ ownEntries: OWN_ENTRIES }) });
    await pressControl('button', 'Delete my calendar');
    await answerAlert('Delete');
    expect(screen.getByRole('radio', { name: 'Street bins' })).toBeChecked();
    expect(screen.queryByText('Next out')).toBeNull();
  });

  it('keeps its days, and says so, when the calendar that it copied has changed', async () => {
    const storage = createStorage({ ownEntries: OWN_ENTRIES, originScheduleId: 'mostacciano' });
    await renderApp({ url: '/calendar', storage });
    expect(screen.getByLabelText('Tuesday, Friday')).toBeOnTheScreen();
    expect(screen.getByText(/The calendar that you copied has changed/)).toBeOnTheScreen();
  });

  it('moves Next out on Search when the deadline passes', async () => {
    let now = new Date('2027-01-08T20:59:30+01:00');
    await renderApp({
      storage: createStorage({ ownEntries: OWN_ENTRIES }),
      services: { getNow: () => now },
    });
    expect(screen.getByText('Tonight: organic, out by 21:00')).toBeOnTheScreen();
    now = new Date('2027-01-08T21:00:00+01:00');
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByText('Tuesday: organic, out by 21:00')).toBeOnTheScreen();
  });

  it('opens the exported file on Android, and shares it on iOS', async () => {
    const storage = createStorage({ ownEntries: OWN_ENTRIES });
    await renderApp({ url: '/calendar', storage, services: { calendarFile: calendarFileService } });
    await pressControl('button', 'Add to my calendar');
    const expectedArguments = Platform.select({
      android: [
        'android.intent.action.VIEW',
        { data: 'content://dove-va.ics', type: 'text/calendar', flags: 1 },
      ],
      ios: ['file:///dove-va.ics', { UTI: 'com.apple.ical.ics' }],
    });
    expect([...startActivityAsync.mock.calls, ...shareAsync.mock.calls]).toEqual([
      expectedArguments,
    ]);
  });

  it('reports a failed export', async () => {
    const storage = createStorage({ ownEntries: OWN_ENTRIES });
    await renderApp({ url: '/calendar', storage, standIns: 'calendarFile=failing' });
    await pressControl('button', 'Add to my calendar');
    expect(await screen.findByText(/^Not added/)).toBeOnTheScreen();
  });
});
