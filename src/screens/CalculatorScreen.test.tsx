import { openCentre, openTab, pickDate, press, searchFor, typeText } from '@test/actions';
import { advanceTime, launchApp, restartOffline } from '@test/app';
import { device } from '@test/device';
import { referenceFeed } from '@test/referenceFeed';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo } from 'react-native';

const enterAmount = (text) => typeText('Amount on the receipt', text);

async function chooseCountry(name) {
  await press(/^Country:/);
  await typeText('Search countries', name);
  await press(name, 'radio');
}

async function enterTwoReceipts(firstText, secondText) {
  await enterAmount(firstText);
  await press('Add a receipt');
  await typeText('Receipt 2', secondText);
}

describe('from a centre whose rule has a minimum of 100 and 20% VAT', () => {
  beforeEach(async () => {
    await launchApp();
    await openCentre();
    await press('Calculate');
  });

  it('acceptance check 2: caps the range for 120 at 20.00', async () => {
    await enterAmount('120');

    expect(screen.getByText('€14.40 – €20.00')).toBeOnTheScreen();
  });

  it('acceptance check 3: reports 80 as below the minimum', async () => {
    await enterAmount('80');

    expect(screen.getByText('Below minimum spend of €100.00')).toBeOnTheScreen();
  });

  it('says how much more qualifies', async () => {
    await enterAmount('80');

    expect(screen.getByText('Spend €20.00 more to qualify.')).toBeOnTheScreen();
  });

  it('shows the VAT included', async () => {
    await enterAmount('120');

    expect(screen.getByText(/^Out of €20.00 VAT/)).toBeOnTheScreen();
  });

  it('announces the result', async () => {
    await enterAmount('120');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Estimated refund · €14.40 – €20.00',
    );
  });

  it('shows no error for an untouched field', () => {
    expect(screen.queryByText(/^Enter the amount as a number/)).not.toBeOnTheScreen();
  });

  it.each([
    ['0', 'Enter an amount above zero'],
    ['1e3', 'Enter the amount as a number, such as 120.50'],
    ['100000001', 'Enter an amount up to 100,000,000'],
    ['1.234', /^“1.234” could mean thousands or decimals/],
  ])('shows an inline error for "%s"', async (text, expectedError) => {
    await enterAmount(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('shows no total while one of the receipts is invalid', async () => {
    await enterTwoReceipts('120', 'abc');

    expect(screen.queryByText('Eligible')).not.toBeOnTheScreen();
  });

  it('keeps the second receipt when the first is removed', async () => {
    await enterTwoReceipts('500', '120');

    await press('Remove receipt 1');

    expect(screen.getByText('€14.40 – €20.00')).toBeOnTheScreen();
  });
});

describe('as a tab, with the reference rules', () => {
  beforeEach(async () => {
    await launchApp(referenceFeed);
    await openTab('Tax-free');
  });

  it('gives the deadline for a purchase made today', () => {
    expect(screen.getByText('30 April 2027')).toBeOnTheScreen();
  });

  it('says that the deadline of an old purchase has passed', async () => {
    await press('Bought today');
    await pickDate('2026-09-30');

    expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
  });

  it('shows the steps of the chosen country', async () => {
    await chooseCountry('Spain');

    expect(screen.getAllByText(/DIVA/)[0]).toBeOnTheScreen();
  });

  it('says who qualifies', () => {
    expect(screen.getByText(/^For visitors who live outside the EU/)).toBeOnTheScreen();
  });

  it('links to the authority', async () => {
    await press('Official information', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.adm.gov.it');
  });

  it('shows "No minimum" for Spain', async () => {
    await chooseCountry('Spain');

    expect(screen.getByText('No minimum')).toBeOnTheScreen();
  });

  it('compares the terms of each country in the picker', async () => {
    await press('Country: Italy');

    expect(screen.getByRole('radio', { name: 'Austria' })).toHaveTextContent(
      /10.8–15% back.*VAT 20% · Min. spend €75.01/,
    );
  });

  it('remembers the chosen country after an offline restart', async () => {
    await chooseCountry('France');

    await restartOffline();
    await openTab('Tax-free');

    expect(screen.getByRole('button', { name: 'Country: France' })).toBeOnTheScreen();
  });

  it('marks a receipt that is too small on its own in Italy', async () => {
    await enterTwoReceipts('480', '60');

    expect(screen.getByText('Not counted: €10.01 short of the minimum')).toBeOnTheScreen();
  });

  it('states the condition for adding up receipts in France', async () => {
    await chooseCountry('France');

    await enterTwoReceipts('60', '60');

    expect(screen.getByText(/they must come from one store on one day/)).toBeOnTheScreen();
  });
});

describe('in Türkiye', () => {
  beforeEach(async () => {
    await launchApp(referenceFeed);
    await searchFor('viaport');
    await press('Viaport Asia Outlet');
  });

  it('shows the clothing range on the centre card', () => {
    expect(screen.getByText('4.5–7%')).toBeOnTheScreen();
  });

  it('estimates clothing by default', async () => {
    await press('Calculate');

    await enterAmount('2000');

    expect(screen.getByText('TRY 90.00 – TRY 140.00')).toBeOnTheScreen();
  });

  it('estimates other goods on request', async () => {
    await press('Calculate');
    await enterAmount('2000');

    await press('Other goods', 'tab');

    expect(screen.getByText('TRY 180.00 – TRY 250.00')).toBeOnTheScreen();
  });
});

it('reads "1.200" as twelve hundred in German', async () => {
  device.languageCode = 'de';
  await launchApp();
  await openTab('Tax-Free');

  await typeText(/^Betrag/, '1.200');

  expect(screen.getByText('144,00 € – 200,00 €')).toBeOnTheScreen();
});
