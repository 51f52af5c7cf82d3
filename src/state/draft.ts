import type { SearchOrigin } from '../engine/search/origin';
import type { Strategy } from '../engine/strategy';
import type { Health } from '../storage/document';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Draft } from '../storage/preferences';
import type { Prompts } from './prompts';

import { atom } from 'nanostores';

import { matchPreset } from '../engine/presets';
import { openDocument } from '../storage/document';
import { DRAFT_FORMAT } from '../storage/preferences';
import { unreadable, withStrategy, withTyped } from './draftFields';

/** The Builder's rule. Unlike saved data it changes at once, since typing cannot wait for the disk. */
export function createDraft(store: KeyValueStore, prompts: Prompts) {
  const $draft = atom(DRAFT_FORMAT.initial);
  const $health = atom<Health>('sound');
  /** Whether the rule on screen would be lost in a restart. */
  const $unsaved = atom(false);
  let stored = DRAFT_FORMAT.initial;

  const document = openDocument(store, DRAFT_FORMAT, ({ data, health }) => {
    stored = data;
    $health.set(health);
  });

  function set({ strategy, ...rest }: Draft) {
    $draft.set({ ...rest, strategy: { ...strategy, presetId: matchPreset(strategy)?.id ?? null } });
    document
      .update((data) => (data === $draft.get() ? null : { data: $draft.get() }))
      .then(
        () => $unsaved.set(false),
        () => $unsaved.set(true),
      );
  }

  return {
    $draft,
    $health,
    $unsaved,

    async load() {
      await document.load();
      $draft.set(stored);
    },

    edit(patch: Partial<Strategy>) {
      const draft = $draft.get();
      set(withStrategy(draft, { ...draft.strategy, ...patch }));
    },

    /** `field` is `sizingValue` or a parameter such as `buy1.fast`. */
    type: (field: string, text: string) => set(withTyped($draft.get(), field, text)),

    /** Lets a field that was left show the number that its text was read as. */
    settle(field: string) {
      const draft = $draft.get();
      const { [field]: text, ...typed } = draft.typed;
      if (text !== undefined && !(field in unreadable(draft))) set({ ...draft, typed });
    },

    /** Puts a whole rule in the Builder, and says so in a toast that can undo it. */
    replace(strategy: Strategy, origin: SearchOrigin | null, message: string) {
      const before = $draft.get();
      set({ strategy, origin, typed: {} });
      prompts.toast({ message, action: { label: 'Undo', run: () => set(before) } });
    },
  };
}
