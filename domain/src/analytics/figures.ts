import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import {
  ENQUIRY_SOURCES,
  LOST_REASONS,
  OPEN_STAGES,
  type Enquiry,
} from '../enquiries/index.ts';
import {
  PRODUCT_CATEGORIES,
  stockValue,
  type CostedProduct,
} from '../inventory/index.ts';
import type { Period } from './periods.ts';
import type {
  Conversion,
  DoseCounts,
  DoseFigures,
  EnquiryFigures,
  StockFigures,
} from './report.ts';

/** To one decimal place, halves up. Null when the whole is 0. */
export function percentage(part: number, whole: number): number | null {
  return whole === 0
    ? null
    : Big(part).times(100).div(whole).round(1).toNumber();
}

/** How many enquiries share these facts. */
type Tally<Fact extends keyof Enquiry> = Pick<Enquiry, Fact> & {
  count: number;
};

function total<Counted extends { count: number }>(
  tallies: readonly Counted[],
  counts: (tally: Counted) => boolean = () => true,
): number {
  return sumBy(tallies.filter(counts), ({ count }) => count);
}

/** Admitted out of all, the open and the lost included. */
export function conversionOf(tallies: readonly Tally<'stage'>[]): Conversion {
  const enquiries = total(tallies);
  const admitted = total(tallies, ({ stage }) => stage === 'admitted');
  return {
    enquiries,
    admitted,
    conversion_rate: percentage(admitted, enquiries),
  };
}

export function enquiryFigures(
  tallies: readonly Tally<
    'source' | 'stage' | 'furthest_stage' | 'lost_reason'
  >[],
): EnquiryFigures {
  const conversion = conversionOf(tallies);
  const lost = tallies.filter(({ stage }) => stage === 'lost');
  const reached = OPEN_STAGES.map((stage, step) => ({
    stage,
    enquiries: total(
      tallies,
      tally =>
        tally.stage === 'admitted' ||
        OPEN_STAGES.indexOf(tally.furthest_stage) >= step,
    ),
  }));
  return {
    ...conversion,
    lost: total(lost),
    by_source: ENQUIRY_SOURCES.map(source => ({
      source,
      ...conversionOf(tallies.filter(tally => tally.source === source)),
    })),
    funnel: [...reached, { stage: 'admitted', enquiries: conversion.admitted }],
    lost_reasons: [...LOST_REASONS, null]
      .map(reason => ({
        reason,
        enquiries: total(lost, tally => tally.lost_reason === reason),
      }))
      .filter(({ enquiries }) => enquiries > 0)
      .sort((one, other) => other.enquiries - one.enquiries),
  };
}

export function stockFigures(
  products: readonly Pick<CostedProduct, 'category' | 'qty' | 'unit_cost'>[],
): StockFigures {
  return {
    inventory_value: stockValue(products),
    by_category: PRODUCT_CATEGORIES.map(category => ({
      category,
      value: stockValue(
        products.filter(product => product.category === category),
      ),
    })),
  };
}

/** A refused or held dose was rightly not given, so the rate leaves it out. */
export function doseFigures(period: Period, counts: DoseCounts): DoseFigures {
  const { on_time, off_time, missed } = counts;
  return {
    ...period,
    ...counts,
    on_time_rate: percentage(on_time, on_time + off_time + missed),
  };
}
