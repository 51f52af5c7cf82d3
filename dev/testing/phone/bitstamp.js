import { TIMEFRAMES } from '../../../src/engine/timeframes';
import { createFakePriceSource } from '../../fakePriceSource';

const samples = createFakePriceSource(() => Date.now());

async function candlePage({ step, end, limit }) {
  const timeframe = Object.keys(TIMEFRAMES).find((name) => TIMEFRAMES[name].stepMs === step * 1000);
  const { time, ...prices } = await samples.getCandles({ timeframe, last: end * 1000, limit });
  const ohlc = Array.from(time, (opened, index) => ({
    timestamp: String(opened / 1000),
    ...Object.fromEntries(Object.entries(prices).map(([name, column]) => [name, String(column[index])])),
  }));
  return { data: { pair: 'BTC/USD', ohlc } };
}

async function ticker(url) {
  const { usdPerUnit, time } = await samples.getRate(url.includes('eur') ? 'EUR' : 'GBP');
  return { last: String(usdPerUnit), timestamp: String(Math.floor(time / 1000)) };
}

/** An axios transport that answers with sample prices in Bitstamp's format. */
export async function answerAsBitstamp(config) {
  const data = await (config.url.startsWith('ohlc') ? candlePage(config.params) : ticker(config.url));
  return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(data) };
}
