import { atom } from 'nanostores';

import { PeriodError } from '../prices/loadPrices';
import { PriceSourceError } from '../prices/source';
import { StorageError } from '../storage/document';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
  /** Called when the toast goes without its action having been taken. */
  onExpire?(): void;
}

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead, and of the one that does not. */
  yes: string;
  no: string;
}

/** An error in words for the user. */
export function explain(error: unknown): string {
  const isWorded = error instanceof StorageError || error instanceof PeriodError || error instanceof PriceSourceError;
  return isWorded ? error.message : `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}

export type Prompts = ReturnType<typeof createPrompts>;

/** The toast and the question that are showing, one of each at most. */
export function createPrompts() {
  const $toast = atom<Toast | null>(null);
  const $question = atom<(Question & { answer(yes: boolean): void }) | null>(null);

  function replaceToast(next: Toast | null) {
    const replaced = $toast.get();
    $toast.set(next);
    replaced?.onExpire?.();
  }

  return {
    $toast,
    $question,
    toast: (toast: Toast) => replaceToast(toast),
    expireToast: () => replaceToast(null),

    takeToastAction() {
      const action = $toast.get()?.action;
      $toast.set(null);
      action?.run();
    },

    ask(question: Question): Promise<boolean> {
      $question.get()?.answer(false);
      return new Promise((resolve) => {
        const answer = (yes: boolean) => {
          $question.set(null);
          resolve(yes);
        };
        $question.set({ ...question, answer });
      });
    },

    /** Resolves to whether `work` succeeded, having shown its error if it did not. */
    attempt: (work: Promise<unknown>): Promise<boolean> =>
      work.then(
        () => true,
        (error: unknown) => {
          replaceToast({ message: explain(error) });
          return false;
        },
      ),
  };
}
