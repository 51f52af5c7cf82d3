import type { Message } from '../../export/exporter';
import type { Theme } from '../../format/palette';
import type { AppState } from '../../state/appState';
import type { TaskOffer } from '../../state/priceTask';
import type { Run } from '../../storage/run';

import { atom } from 'nanostores';

import { prepareEmail } from '../../export/email';
import { formatCount } from '../../format/numbers';
import { PeriodError } from '../../prices/loadPrices';
import { PriceSourceError } from '../../prices/source';
import { whyItFailed } from './whyItFailed';

type EmailStatus =
  | { state: 'working'; label: string; progress: number }
  | { state: 'failed' | 'noAccount'; title: string; message: string; offers: TaskOffer[] }
  | { state: 'done' };

const STARTING: EmailStatus = { state: 'working', label: 'Making the files', progress: 0 };

/** Takes a run from the tap on Email to the mail composer, or to the share sheet where there is no mail account. */
export function createEmailTask({ history, markets, services: { exporter } }: AppState, run: Run, theme: Theme) {
  const $status = atom(STARTING);
  let current: AbortController | undefined;

  async function attempt(work: (signal: AbortSignal, show: (status: EmailStatus) => void) => Promise<void>) {
    current?.abort();
    const { signal } = (current = new AbortController());
    const show = (status: EmailStatus) => !signal.aborted && $status.set(status);
    try {
      await work(signal, show);
    } catch (error) {
      const offers = [{ label: 'Retry', run: () => attempt(work) }];
      const lacksCandles = error instanceof PriceSourceError || error instanceof PeriodError;
      if (lacksCandles) offers.push({ label: 'Email without the chart', run: () => send(false) });
      const title = lacksCandles ? 'The chart needs this run’s candles' : 'The email could not be prepared';
      show({ state: 'failed', title, message: whyItFailed(error), offers });
    }
  }

  const shareInstead = (mail: Message): Promise<void> =>
    attempt(async (_signal, show) => {
      show({
        state: 'noAccount',
        title: 'No mail account was found',
        message: 'The share sheet can pass the files to any other mail app, or save them.',
        offers: [{ label: 'Share the files', run: () => shareInstead(mail) }],
      });
      if (await exporter.share(mail)) show({ state: 'done' });
    });

  const send = (withChart: boolean): Promise<void> =>
    attempt(async (signal, show) => {
      show(STARTING);
      const report = (label: string, progress: number) => show({ state: 'working', label, progress });
      const onProgress = (done: number) => report(`Loading ${formatCount(run.candleCount, 'candle')}`, done);
      const { trades } = await history.readDetail(run);
      const market = withChart ? await markets.load(run, { signal, onProgress }) : null;
      const mail = await prepareEmail(exporter, { run, trades, market, theme }, { signal, report });
      if (signal.aborted) return;
      if (await exporter.compose(mail)) show({ state: 'done' });
      else if (!signal.aborted) await shareInstead(mail);
    });

  return { $status, start: () => send(true), cancel: () => current?.abort() };
}
