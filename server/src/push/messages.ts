import type { Brand } from '../catalogue/schemas.ts';
import type { PushMessage } from './gateways/types.ts';
import type { Language } from './schemas.ts';

const NEW_OFFERS_TEXTS: Record<Language, string> = {
  en: 'New outlet offers are here. Take a look.',
  tr: 'Yeni outlet fırsatları geldi. Göz atın.',
  de: 'Neue Outlet-Angebote sind da. Jetzt ansehen.',
  it: 'Sono arrivate nuove offerte outlet. Scoprile ora.',
  fr: 'De nouvelles offres outlet sont arrivées. Découvrez-les.',
  es: 'Hay nuevas ofertas outlet. Échales un vistazo.',
  ar: 'وصلت عروض أوتلت جديدة. اطّلع عليها الآن.',
};

export function buildPushMessage(
  brand: Pick<Brand, 'id' | 'name'>,
  language: Language,
): PushMessage {
  return {
    title: brand.name,
    body: NEW_OFFERS_TEXTS[language],
    data: { type: 'new_offers', brandId: brand.id },
  };
}
