import type { Market } from '../engine/market';
import type { TradeLog } from '../engine/report/trades';
import type { StepOptions } from '../engine/steps';
import type { Theme } from '../format/palette';
import type { Run } from '../storage/run';
import type { Exporter, ExportFile, Message } from './exporter';

import { paceSteps } from '../engine/steps';
import { USD } from '../format/money';
import { formatCount } from '../format/numbers';
import { chartHtml } from './chart/chartHtml';
import { pythonScript } from './python/script';
import { tradeCsv } from './tradeCsv';
import { fileName, summaryOf } from './wording';

interface EmailContents {
  run: Run;
  trades: TradeLog;
  /** Null leaves out the chart, which is the one file that needs candles. */
  market: Market | null;
  theme: Theme;
}

interface EmailControls extends Pick<StepOptions, 'signal'> {
  report?(stage: string, done: number): void;
}

/** What is attached, in words. */
export function attachmentsOf(run: Run) {
  return [
    { kind: 'trades', title: 'Trades (CSV)', detail: `${formatCount(run.metrics.trades, 'trade')}, for a spreadsheet` },
    { kind: 'chart', title: 'Chart (HTML)', detail: `${formatCount(run.candleCount, 'candle')}, for a browser` },
    { kind: 'python', title: 'Indicators (Python)', detail: 'This rule’s formulas and settings' },
  ] as const;
}

/** Makes and saves a run's files, and gives the mail that carries them. Rejects with CancelledError when aborted. */
export async function prepareEmail(
  exporter: Exporter,
  { run, trades, market, theme }: EmailContents,
  { signal, report }: EmailControls = {},
): Promise<Message> {
  const stage = (label: string): StepOptions => ({ signal, onProgress: (done) => report?.(label, done) });
  const made = {
    trades: await paceSteps(tradeCsv(run, trades), stage('Listing the trades')),
    chart: market && (await paceSteps(chartHtml(run, trades, market, theme), stage('Making the chart'))),
    python: [pythonScript(run)],
  };
  const files: ExportFile[] = [];
  const lines = ['Attached, with times in UTC and amounts in USD:'];
  for (const { kind, title, detail } of attachmentsOf(run)) {
    const pieces = made[kind];
    if (!pieces) continue;
    files.push({ name: fileName(run, kind), pieces });
    lines.push(`• ${title}: ${detail}`);
  }
  const { subject, body } = summaryOf(run, USD);
  const paths = await exporter.write(files, stage('Saving the files'));
  return { subject, body: `${body}\n\n${lines.join('\n')}`, paths };
}
