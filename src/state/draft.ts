import type { SearchOrigin } from '../engine/search/origin';
import type { Strategy } from '../engine/strategy';
import type { Health } from '../storage/document';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Draft } from '../storage/preferences';
import type { Prompts, Toast } from './prompts';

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
  let undo: Toast['action'] | null = null;

  const document = openDocument(store, DRAFT_FORMAT, ({ data, health }) => {
    stored = data;
    $health.set(health);
  });

  function set(next: Draft, undoMessage?: string) {
    const before = $draft.get();
    const presetId = matchPreset(next.strategy)?.id ?? null;
    $draft.set(presetId === next.strategy.presetId ? next : { ...next, strategy: { ...next.strategy, presetId } });
    // Undo goes back to the whole of `before`, so the offer must not outlast a further edit.
    if (prompts.$toast.get()?.action === undo) prompts.expireToast();
    undo = { label: 'Undo', run: () => set(before) };
    if (undoMessage) prompts.toast({ message: undoMessage, action: undo });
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

    /** With `undoMessage`, a toast says it and offers Undo. */
    edit(patch: Partial<Strategy>, undoMessage?: string) {
      const draft = $draft.get();
      set(withStrategy(draft, { ...draft.strategy, ...patch }), undoMessage);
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
    replace: (strategy: Strategy, origin: SearchOrigin | null, message: string) =>
      set({ strategy, origin, typed: {} }, message),
  };
}
