import type { ConditionType } from '../../engine/conditions';
import type { ParamSpec } from '../../engine/conditions/params';
import type { IndicatorId } from '../../engine/indicators';
import type { ConditionWording, Entry, TermId, Wording } from './entry';

import { CONDITION_TYPES, CONDITIONS, initialParams, TYPES_BY_SIDE } from '../../engine/conditions';
import { INDICATOR_NAMES } from '../../engine/indicators';
import { formatPlain } from '../../format/numbers';
import { BUY_TERMS } from './buy';
import { CHECK_TERMS } from './checks';
import { INDICATOR_TERMS } from './indicators';
import { METRIC_TERMS } from './metrics';
import { PRICE_TERMS } from './prices';
import { SELL_TERMS } from './sell';
import { STOP_TERMS } from './stops';
import { TRADING_TERMS } from './trading';
import { TUNING_METRICS, TUNING_TERMS } from './tuning';

function indicatorOf(type: ConditionType): IndicatorId | undefined {
  return CONDITIONS[type].plot?.(initialParams(type)).indicator;
}

/** Buy conditions come first. */
export function conditionsUsing(indicator: IndicatorId): ConditionType[] {
  return CONDITION_TYPES.filter((type) => indicatorOf(type) === indicator);
}

const sideOf = (type: ConditionType) => (TYPES_BY_SIDE.buy.includes(type) ? 'buy' : 'sell');

function describeValues({ initial, min, max, maxExcluded, unit }: ParamSpec): string {
  const show = (value: number) => formatPlain(value) + (unit ?? '');
  return `Default ${show(initial)} · ${show(min)} to ${maxExcluded ? 'under ' : ''}${show(max)}`;
}

function conditionEntry(id: ConditionType, wording: ConditionWording): Entry {
  const { label, summary, params } = CONDITIONS[id];
  const indicator = indicatorOf(id);
  return {
    ...wording,
    ...(indicator && { article: indicator, related: [indicator, ...wording.related] }),
    id,
    category: sideOf(id),
    title: label,
    summary,
    params: Object.entries(params).map(([name, spec]) => ({
      label: spec.label,
      meaning: wording.params[name],
      values: describeValues(spec),
    })),
  };
}

function indicatorEntry(id: IndicatorId, wording: Omit<Wording, 'title'>): Entry {
  const conditions = conditionsUsing(id);
  const related = [...conditions, ...wording.related];
  return { ...wording, id, category: sideOf(conditions[0]), title: INDICATOR_NAMES[id], article: id, related };
}

const basicEntry = (id: TermId, wording: Wording): Entry => ({ ...wording, id, category: 'basic' });

const metricEntry = (id: TermId, wording: Wording): Entry => ({
  article: 'results',
  ...wording,
  id,
  category: 'metric',
});

function entriesOf<Id extends TermId, Words>(
  terms: Record<Id, Words>,
  build: (id: NoInfer<Id>, words: Words) => Entry,
) {
  const entries = (Object.keys(terms) as Id[]).map((id) => [id, build(id, terms[id])]);
  return Object.fromEntries(entries) as Record<Id, Entry>;
}

/** The app's one body of explanations. A new condition, figure or advice code does not compile until it is here. */
export const GLOSSARY: Readonly<Record<TermId, Entry>> = {
  ...entriesOf({ ...TRADING_TERMS, ...PRICE_TERMS, ...TUNING_TERMS }, basicEntry),
  ...entriesOf(INDICATOR_TERMS, indicatorEntry),
  ...entriesOf({ ...BUY_TERMS, ...STOP_TERMS, ...SELL_TERMS }, conditionEntry),
  ...entriesOf({ ...METRIC_TERMS, ...CHECK_TERMS, ...TUNING_METRICS }, metricEntry),
};

export const ENTRIES: readonly Entry[] = Object.values(GLOSSARY);
