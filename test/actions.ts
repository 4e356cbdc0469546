import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, launchApp, setConnected } from './app';
import { buildTrip, CENTRE_NAME, OFFER_TITLE } from './factories';
import { storeTrips } from './storedData';

/** A modal renders after the screen that it covers, so the last match is the visible one. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickDate(date) {
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await flushUpdates();
}

export async function openTab(name) {
  fireEvent.press(screen.getAllByLabelText(new RegExp(`^${name}( · |$)`)).at(-1));
  await flushUpdates();
}

export async function openCentre(name = CENTRE_NAME) {
  await openTab('Centres');
  await press(name);
}

export async function openOffer(title = OFFER_TITLE) {
  await openCentre();
  await press(title);
}

export async function openFavorites(segment) {
  await openTab('Favorites');
  await press(segment, 'tab');
}

export async function searchFor(query) {
  await press('Search');
  await typeText('Centre, city, country or brand', query);
}

export async function launchWithTrip(overrides?) {
  storeTrips(buildTrip(overrides));
  await launchApp();
}

/** Leaves the editor open on an unsaved trip for `date`. */
export async function launchWithDraftTrip(date, feed?) {
  await launchApp(feed);
  await openCentre();
  await press('Plan a trip');
  await press('Choose a date');
  await pickDate(date);
}

export async function clearCacheOffline() {
  await setConnected(false);
  await press('Settings');
  await press('Clear cached data');
  await press('Clear');
  await press('Back');
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
