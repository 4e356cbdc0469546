import type { TaxFreeRule } from '@/api/types';

type GoodsCategory = 'clothing' | 'other';

/** Most outlet purchases are clothing, and a country's clothing terms are the lower ones. */
export const DEFAULT_GOODS_CATEGORY: GoodsCategory = 'clothing';

export function getRuleForGoods(
  rule: TaxFreeRule,
  goodsCategory: GoodsCategory = DEFAULT_GOODS_CATEGORY,
): TaxFreeRule {
  return goodsCategory === 'clothing' ? { ...rule, ...rule.clothingRule } : rule;
}
