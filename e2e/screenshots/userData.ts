import { getDateFromToday } from '../AppDriver';

export const SERRAVALLE = 'Serravalle Designer Outlet';

function buildTrip(centre, dayCount, brands = [], notes = '') {
  const now = new Date().toISOString();
  return {
    id: `trip${dayCount}`,
    centreId: centre.id,
    centreName: centre.name,
    date: getDateFromToday(dayCount),
    notes,
    remindDayBefore: true,
    brands,
    createdAt: now,
    updatedAt: now,
  };
}

function buildUserData(feed) {
  const savedAt = new Date().toISOString();
  const todayDate = getDateFromToday(0);
  const findCentre = (id) => feed.centres.find((centre) => centre.id === id);
  const getBrandName = (id) => feed.brands.find((brand) => brand.id === id).name;
  const checklist = ['furla', 'the-north-face', 'geox', 'venchi'].map((brandId) => ({
    brandId,
    brandName: getBrandName(brandId),
    checked: brandId === 'geox',
  }));
  const offers = [
    feed.offers.find((offer) => offer.endDate === getDateFromToday(5)),
    feed.offers.find((offer) => offer.endDate === getDateFromToday(20)),
    feed.offers.find((offer) => offer.startDate > todayDate),
    feed.offers.find((offer) => offer.endDate < todayDate),
  ];

  return {
    'user:brands': {
      visits: [{ brandId: 'levis', lastSeenAt: `${getDateFromToday(0)}T00:00:00.000Z` }],
      followedBrands: ['nike', 'furla', 'the-north-face', 'boss', 'levis', 'geox'].map(
        (brandId, index) => ({
          brandId,
          brandName: getBrandName(brandId),
          followedAt: savedAt,
          notify: index < 2,
        }),
      ),
    },
    'user:favouriteCentres': {
      favouriteCentres: ['serravalle-designer-outlet', 'fidenza-village', 'la-vallee-village'].map(
        (centreId) => ({ centreId, savedAt, snapshot: findCentre(centreId) }),
      ),
    },
    'user:savedOffers': {
      savedOffers: offers.map((offer) => ({
        offerId: offer.id,
        savedAt,
        snapshot: offer,
        brandName: getBrandName(offer.brandId),
        centreName: findCentre(offer.centreId).name,
        isWithdrawn: false,
        reminder: null,
      })),
    },
    'user:trips': {
      trips: [
        buildTrip(
          findCentre('serravalle-designer-outlet'),
          8,
          checklist,
          'Shuttle from Centrale at 9. Take passport.',
        ),
        buildTrip(findCentre('designer-outlet-roermond'), -20, checklist, 'Park at P3.'),
      ],
    },
  };
}

/** Starts the app with the data of someone who has used it for a while. */
export async function launchWithUserData(app, page) {
  const userData = buildUserData(await app.launch());
  await page.evaluate((entries) => {
    for (const [key, state] of entries) {
      localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
    }
  }, Object.entries(userData));
  await app.restart();
}
