import { expect, test } from 'vitest';

import { createRecordingExporter } from '../../dev/standIns/recordingExporter';
import { AWKWARD_NAME, exportedRun, SEARCH_ORIGIN } from '../../dev/testing/exportedRun';
import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { DEFAULT_PRESET } from '../engine/presets';
import { USD } from '../format/money';
import { originWarning } from '../format/overfit';
import { RESULT_DISCLAIMER } from '../learn/disclaimer';
import { prepareEmail } from './email';
import { fileName } from './wording';

const plain = exportedRun(sampleMarket(1000, '4h'), DEFAULT_PRESET.strategy);

/** The mail's body, then its CSV, HTML and Python. */
async function textsOf(labels, contents = plain) {
  const exporter = createRecordingExporter();
  const { body, paths } = await prepareEmail(exporter, { ...contents, run: { ...contents.run, ...labels } });
  expect(paths.map((path) => path.split('.')[1])).toEqual(['csv', 'html', 'py']);
  return [body, ...paths.map((path) => exporter.files.get(path))];
}

test('an optimized run carries its whole warning in the mail and in every file', async () => {
  for (const text of await textsOf({ origin: SEARCH_ORIGIN }))
    expect(text.replace(/\n# /g, ' ')).toContain(originWarning(SEARCH_ORIGIN, USD));
});

test('any other run carries the disclaimer, and neither its note nor its tags', async () => {
  for (const text of await textsOf({ note: 'my secret note', tags: ['secret tag'] })) {
    expect(text).toContain(RESULT_DISCLAIMER);
    expect(text).not.toMatch(/secret|Optimized/);
  }
});

test('a name adds no element to the page and no code to the Python', async () => {
  const [, , page, python] = await textsOf({});
  const [, , awkwardPage, awkwardPython] = await textsOf({ name: `${AWKWARD_NAME}\r\nimport os 📈\ud83d\u202e\0` });
  const code = (script) => script.split(/[\r\n]/).filter((line) => !line.startsWith('#'));
  expect(awkwardPage.match(/<\/?\w+/g)).toEqual(page.match(/<\/?\w+/g));
  expect(code(awkwardPython)).toEqual(code(python));
  expect(awkwardPython).toContain(`\n\n# Run: ${AWKWARD_NAME} import os 📈\n`);
});

test.each([
  ['EMA golden cross (2)', 'hindcast_ema_golden_cross_2_20270101_trades.csv'],
  ['Stratégie d’été', 'hindcast_strategie_d_ete_20270101_trades.csv'],
  ['移動平均', 'hindcast_20270101_trades.csv'],
  ['../../x', 'hindcast_x_20270101_trades.csv'],
  [AWKWARD_NAME, 'hindcast_script_img_src_x_onerror_alert_1_1_1_x_20270101_trades.csv'],
])('%s is saved as %s', (name, expected) => {
  expect(fileName({ ...plain.run, name }, 'trades')).toBe(expected);
});

test('the chart of 200,000 candles, five indicators and over 20,000 trades is under 15 MB', async () => {
  const strategy = strategyOf(
    'aboveCloud OR rsiBelow(level=60) OR volumeSpike',
    'closeBelowEma(length=3) OR rciCrossDown OR positionsHeld(count=10)',
  );
  const contents = exportedRun(sampleMarket(200_000), strategy);
  const [, , page] = await textsOf({}, contents);
  expect(contents.trades.count).toBeGreaterThan(20_000);
  expect(Buffer.byteLength(page)).toBeLessThan(15e6);
});
