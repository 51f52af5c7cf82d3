import type { Currency } from '../format/money';
import type { PriceSource } from '../prices/source';
import type { Health } from '../storage/document';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Settings } from '../storage/preferences';
import type { Prompts } from './prompts';

import { atom, computed } from 'nanostores';

import { createMoney, USD } from '../format/money';
import { openDocument } from '../storage/document';
import { SETTINGS_FORMAT } from '../storage/preferences';

export function createSettings(store: KeyValueStore, source: PriceSource, prompts: Prompts) {
  const $settings = atom(SETTINGS_FORMAT.initial);
  const $health = atom<Health>('sound');
  const $rateRequest = atom<'idle' | 'loading' | 'failed'>('idle');
  /** A full disk must not lock the user out: they are only asked again at the next launch. */
  const $acceptedUnsaved = atom(false);

  const document = openDocument(store, SETTINGS_FORMAT, ({ data, health }) => {
    $settings.set(data);
    $health.set(health);
  });

  const change = (patch: (settings: Settings) => Partial<Settings>) =>
    prompts.attempt(document.update((settings) => ({ data: { ...settings, ...patch(settings) } })));

  async function refreshRate() {
    const { currency } = $settings.get();
    $rateRequest.set(currency === 'USD' ? 'idle' : 'loading');
    if (currency === 'USD') return;
    const rate = await source.getRate(currency).catch(() => null);
    if (rate) await change(({ rates }) => ({ rates: { ...rates, [currency]: rate } }));
    if ($settings.get().currency === currency) $rateRequest.set(rate ? 'idle' : 'failed');
  }

  return {
    $settings,
    $health,
    $rateRequest,
    $accepted: computed([$settings, $acceptedUnsaved], (settings, unsaved) => settings.disclaimerAccepted || unsaved),
    /** The display currency; USD for as long as there is no rate for the chosen one. */
    $money: computed($settings, ({ currency, rates }) => {
      const rate = rates[currency];
      return rate ? createMoney(currency, rate.usdPerUnit) : USD;
    }),
    refreshRate,

    async load() {
      await document.load();
      void refreshRate();
    },

    async acceptDisclaimer() {
      $acceptedUnsaved.set(!(await change(() => ({ disclaimerAccepted: true }))));
    },

    async setCurrency(currency: Currency) {
      if (await change(() => ({ currency }))) await refreshRate();
    },

    setAppearance: (appearance: Settings['appearance']) => change(() => ({ appearance })),
  };
}
