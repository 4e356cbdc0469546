import type { components } from './schema';

type Schemas = components['schemas'];

export type Brand = Schemas['Brand'];
export type BrandCategory = Schemas['BrandCategory'];
export type Centre = Schemas['Centre'];
export type Country = Schemas['Country'];
export type Feed = Schemas['Feed'];
export type Offer = Schemas['Offer'];
export type RefundTerms = Schemas['RefundTerms'];
export type TaxFreeRule = Schemas['TaxFreeRule'];
export type Translation = Schemas['Translation'];
