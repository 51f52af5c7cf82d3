import type { ConditionType } from '../../engine/conditions';
import type { Rule } from '../../engine/strategy';
import type { Run } from '../../storage/run';

import { linesOf } from '../../engine/conditions';
import { WARM_UP_CANDLES } from '../../engine/market';
import { allRows } from '../../engine/strategy';
import { formatNumber, MINUS } from '../../format/numbers';
import { formatChain } from '../../format/rule';
import { RESULT_DISCLAIMER } from '../../learn/disclaimer';
import { csvTime } from '../candleCsv';
import { fileName, scopeOf, titleOf, warningOf } from '../wording';
import { BUILDING_BLOCKS, PYTHON_FORMULAS } from './functions';
import { READER } from './reader';

/** One column of the script's table. */
interface PythonColumn {
  name: string;
  formula: keyof typeof PYTHON_FORMULAS;
  args: number[];
}

const RISES: PythonColumn = { name: 'rises_in_a_row', formula: 'streak', args: [1] };
const FALLS: PythonColumn = { name: 'falls_in_a_row', formula: 'streak', args: [-1] };

/** A streak is counted from the candles like any indicator, but no chart draws it. */
const STREAKS: Partial<Record<ConditionType, PythonColumn>> = {
  dipStreak: FALLS,
  consecutiveDown: FALLS,
  consecutiveUp: RISES,
};

/** "+DI 14" becomes "plus_di_14", which a spreadsheet will not take for a formula. */
function columnName(label: string): string {
  const spelled = label.toLowerCase().replace('+', 'plus ').replace(MINUS, 'minus ').replace(/^%/, 'stochastic ');
  return spelled.replace('%', '').replace(/[ /]/g, '_');
}

export function pythonColumns(rule: Rule): PythonColumn[] {
  const rows = allRows(rule);
  return [
    ...linesOf(rows).map(({ label, ...line }) => ({ ...line, name: columnName(label) })),
    ...[RISES, FALLS].filter((streak) => rows.some(({ type }) => STREAKS[type] === streak)),
  ];
}

/** A function's name, then the names of its parameters. */
const signatureOf = (source: string) => source.slice('def '.length, source.indexOf(')')).split(/\(|, /);

function callOf({ formula, args }: PythonColumn): string {
  const [name, candles, ...params] = signatureOf(PYTHON_FORMULAS[formula]);
  return `${name}(${[candles, ...args.map((value, index) => `${params[index]}=${value}`)].join(', ')})`;
}

/** The functions behind the columns, and all that those name in turn. */
function functionsFor(columns: PythonColumn[]): Set<string> {
  const known = new Map(
    [...Object.values(PYTHON_FORMULAS), ...BUILDING_BLOCKS].map((def) => [signatureOf(def)[0], def]),
  );
  const used = new Set<string>();
  const include = (source: string | undefined) => {
    if (!source || used.has(source)) return;
    used.add(source);
    for (const word of source.replace(/""".*"""|#.*/g, '').split(/\W+/)) include(known.get(word));
  };
  for (const { formula } of columns) include(PYTHON_FORMULAS[formula]);
  return used;
}

/** Comment lines of up to 88 characters. */
const comment = (text: string) => text.replace(/(.{1,86}|\S+)(?: |$)/g, '# $1\n').trimEnd();

function preface(run: Run): string {
  const warning = warningOf(run);
  const paragraphs = [
    [
      `Run: ${titleOf(run)}`,
      `Tested on: ${scopeOf(run)}`,
      `Buy when: ${formatChain(run.strategy.buy)}`,
      `Sell when: ${formatChain(run.strategy.sell)}`,
    ]
      .map(comment)
      .join('\n'),
    warning && comment(warning),
    comment(RESULT_DISCLAIMER),
    comment(
      'Open this run\'s exported chart in a browser and choose "Download candles". Then, with Python 3.8 or later and nothing else installed:',
    ),
    `#     python3 ${fileName(run, 'python')} ${fileName(run, 'candles')} > indicators.csv`,
    comment(
      `The test starts at ${csvTime(Date.parse(run.dataStart))} UTC. Up to ${formatNumber(WARM_UP_CANDLES)} candles before that are warm-up: keep them, and the values are the ones that the app used.`,
    ),
  ];
  return paragraphs.filter(Boolean).join('\n#\n');
}

function indicatorsFunction(columns: PythonColumn[]): string {
  return `def indicators(candles):
    """This run's lines: a value for each candle, None until enough have passed."""
    return {
${columns.map((column) => `        "${column.name}": ${callOf(column)},`).join('\n')}
    }`;
}

/** A script that computes exactly the indicators of a run, with its parameters, on the standard library. */
export function pythonScript(run: Run): string {
  const columns = pythonColumns(run.strategy);
  const used = functionsFor(columns);
  const usesMath = Array.from(used).some((source) => source.includes('math.'));
  const section = (title: string, sources: string[]) => [`# --- ${title} `.padEnd(88, '-'), ...sources];
  // The run's name stays off the first two lines, where Python would obey a comment that names an encoding.
  const head = `"""Prints the indicators of one Hindcast backtest as CSV."""

${preface(run)}

import argparse
import csv
${usesMath ? 'import math\n' : ''}import re
import signal
import sys
from collections import namedtuple

# One list for each column, oldest candle first.
Candles = namedtuple("Candles", "time open high low close volume")`;
  const parts = [
    head,
    indicatorsFunction(columns),
    ...section(
      'Formulas',
      Object.values(PYTHON_FORMULAS).filter((source) => used.has(source)),
    ),
    ...section(
      'Building blocks',
      BUILDING_BLOCKS.filter((source) => used.has(source)),
    ),
    ...section('Reading the candle file', [READER]),
  ];
  return `${parts.join('\n\n\n')}\n`;
}
