import { describe, expect, it } from 'vitest';

import taxFreeRulesFile from './tax-free-rules.json' with { type: 'json' };

const { taxFreeRules } = taxFreeRulesFile;
const euRules = taxFreeRules.filter((rule) => !['CH', 'NO', 'TR'].includes(rule.countryCode));

function getRule(countryCode) {
  return taxFreeRules.find((rule) => rule.countryCode === countryCode);
}

describe.each(taxFreeRules)('the $countryCode rule', (rule) => {
  it('has five or six steps', () => {
    expect(rule.steps.length).toBeOneOf([5, 6]);
  });

  it('bases eligibility on residence', () => {
    expect(rule.eligibility).toContain('who live outside');
  });

  it('gives a time limit for returning the form', () => {
    expect(rule.steps).toContainEqual(
      expect.stringMatching(/^Return the validated form.*(day|month|year)/),
    );
  });

  it('warns that an early refund can be charged back', () => {
    expect(rule.steps.at(-1)).toContain('charged back');
  });
});

describe('validation steps', () => {
  it.each(euRules)(
    'validates $countryCode purchases before bag drop at the last EU exit',
    (rule) => {
      expect(rule.steps).toContainEqual(
        expect.stringMatching(/last stop in the EU.*before bag drop/),
      );
    },
  );

  it.each([
    ['CH', 'Switzerland'],
    ['NO', 'Norway'],
    ['TR', 'Türkiye'],
  ])('validates %s purchases on leaving %s', (countryCode, countryName) => {
    expect(getRule(countryCode).steps.join(' ')).toContain(`as you leave ${countryName}`);
  });

  it.each([
    ['AT', 'Digital Export Validation'],
    ['DE', 'IT-AKZ'],
    ['ES', 'DIVA'],
    ['FR', 'PABLO'],
    ['HR', 'PDV-P'],
    ['IT', 'OTELLO'],
    ['NL', 'NL Customs VAT'],
    ['PL', 'PUESC'],
    ['PT', 'e-Taxfree'],
  ])('names the system of %s: %s', (countryCode, systemName) => {
    expect(getRule(countryCode).steps.join(' ')).toContain(systemName);
  });
});

describe('exceptions', () => {
  it.each([
    ['DE', 'drop its minimum'],
    ['DE', 'residence permit'],
    ['FR', 'at least 16'],
    ['HU', 'changes every year'],
    ['IE', 'children under 11'],
    ['RO', 'changes every year'],
    ['TR', '10% on clothing'],
  ])('notes for %s: "%s"', (countryCode, expectedText) => {
    expect(getRule(countryCode).notes.join(' ')).toContain(expectedText);
  });

  it('has separate clothing terms for Türkiye', () => {
    expect(getRule('TR').clothingRule).toEqual({
      vatRate: 10,
      minSpend: 1100.01,
      refundLowPct: 4.5,
      refundHighPct: 7,
    });
  });

  it('has no rule for the United Kingdom', () => {
    expect(getRule('GB')).toBeUndefined();
  });
});
