// These groups are model-labelled. They make the samples plausible and are not reference data.

/** Centres that get no hours, stores or offers, so that the app's empty states can be opened. */
export const EMPTY_CENTRE_IDS = new Set([
  'city-outlet-geislingen',
  'killarney-outlet-centre',
  'outlet-park-vilnius',
]);

export const LARGE_CENTRE_IDS = new Set([
  'batavia-stad-fashion-outlet',
  'bicester-village',
  'castel-romano-designer-outlet',
  'cheshire-oaks-designer-outlet',
  'designer-outlet-neumunster',
  'designer-outlet-parndorf',
  'designer-outlet-roermond',
  'dubai-outlet-mall',
  'fashion-arena-prague-outlet',
  'fidenza-village',
  'foxtown-factory-stores',
  'franciacorta-designer-village',
  'freeport-lisboa-fashion-outlet',
  'la-reggia-designer-outlet',
  'la-roca-village',
  'la-vallee-village',
  'noventa-di-piave-designer-outlet',
  'outletcity-metzingen',
  'serravalle-designer-outlet',
  'valmontone-outlet',
  'viaport-asia-outlet',
  'zweibrucken-fashion-outlet',
]);

export const LUXURY_CENTRE_IDS = new Set([
  'bicester-village',
  'castel-romano-designer-outlet',
  'designer-outlet-paris-giverny',
  'designer-outlet-parndorf',
  'designer-outlet-roermond',
  'fidenza-village',
  'foxtown-factory-stores',
  'ingolstadt-village',
  'kildare-village',
  'la-roca-village',
  'la-vallee-village',
  'las-rozas-village',
  'maasmechelen-village',
  'noventa-di-piave-designer-outlet',
  'outletcity-metzingen',
  'serravalle-designer-outlet',
  'sicilia-outlet-village',
  'the-mall-firenze',
  'the-mall-sanremo',
  'wertheim-village',
]);
