import { buildOffer, TODAY_DATE } from '@test/factories';
import { referenceFeed } from '@test/referenceFeed';

import { EMPTY_CATALOGUE } from '@/features/catalogue/types';
import { applyFeed } from '@/features/catalogue/utils/applyFeed';

import { searchCatalogue } from './searchCatalogue';

const offers = [
  buildOffer({
    id: 'title',
    centreId: 'foxtown-factory-stores',
    brandId: 'geox',
    title: 'Not Nike',
  }),
  buildOffer({ id: 'fidenza', centreId: 'fidenza-village' }),
  buildOffer({ id: 'roermond', centreId: 'designer-outlet-roermond', title: 'Hoodies' }),
  buildOffer({ id: 'ended', centreId: 'designer-outlet-roermond', endDate: '2027-01-07' }),
];
const catalogue = applyFeed(EMPTY_CATALOGUE, { ...referenceFeed, offers });

const findIds = (query, group) =>
  searchCatalogue(catalogue, query, TODAY_DATE)[group].map((result) => result.id);

it.each([
  ['Paris', 'centres', 'la-vallee-village'],
  ['vallee', 'centres', 'la-vallee-village'],
  ['village VALLÉE', 'centres', 'la-vallee-village'],
  ['istanbul optimum', 'centres', 'istanbul-optimum-outlet'],
  ['İSTANBUL', 'cities', 'Istanbul'],
  ['wroclaw fashion', 'centres', 'wroclaw-fashion-outlet'],
  ['zweibruecken', 'centres', 'zweibrucken-fashion-outlet'],
  ['angelo', 'centres', 'citta-sant-angelo-village-outlet'],
  ['levis', 'brands', 'levis'],
  ['Levi’s', 'brands', 'levis'],
  ['gstar', 'brands', 'g-star-raw'],
  ['g star', 'brands', 'g-star-raw'],
  ['kigili', 'brands', 'kigili'],
  ['dolce and gabbana', 'brands', 'dolce-and-gabbana'],
  ['us polo', 'brands', 'us-polo-assn'],
  ['shoes', 'brands', 'geox'],
  ['ayakkabı', 'brands', 'geox'],
  ['Mailand', 'cities', 'Milan'],
  ['Milano', 'centres', 'serravalle-designer-outlet'],
  ['Almanya', 'countries', 'DE'],
  ['إيطاليا', 'countries', 'IT'],
  ['ايطاليا', 'countries', 'IT'],
])('finds "%s" among the %s', (query, group, expectedId) => {
  expect(findIds(query, group)).toContain(expectedId);
});

it('finds the current offers by their title', () => {
  expect(findIds('shoes', 'offers')).toEqual(['fidenza']);
});

it('combines a brand with a centre', () => {
  expect(findIds('nike roermond', 'offers')).toEqual(['roermond']);
});

it('ranks the offers of a brand above a title match', () => {
  expect(findIds('nike', 'offers')).toEqual(['fidenza', 'roermond', 'title']);
});

it('ranks centre names above the nearest city', () => {
  expect(findIds('paris', 'centres').slice(0, 3)).toEqual([
    'designer-outlet-paris-giverny',
    'one-nation-paris',
    'la-vallee-village',
  ]);
});

it('finds nothing for punctuation alone', () => {
  expect(findIds('(*', 'centres')).toEqual([]);
});
