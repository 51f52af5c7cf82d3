// The browser preview's entry. It hands stand-ins to the same <App> that the phone gets.
import type { Services } from '../src/services';

import './preview/preview.css';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createBitstampSource } from '../src/prices/bitstamp';
import { createFakePriceSource, withFaults } from './fakePriceSource';
import { PreviewShell } from './preview/PreviewShell';
import { $switches } from './preview/switches';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createBrowserExporter } from './standIns/browserExporter';
import { createBrowserWorkers } from './standIns/browserWorkers';
import { interceptStore } from './standIns/interceptStore';

const now = () => Date.now();
const { prices } = $switches.get();
const source = prices === 'live' ? createBitstampSource() : createFakePriceSource(now);
const storage = createAsyncStorage(`hindcast-${prices}`);

const services: Services = {
  prices: withFaults(source, () => (navigator.onLine ? $switches.get().source : 'offline')),
  storage: interceptStore(storage, (method) => {
    if (method === 'setMany' && $switches.get().disk === 'full') throw new Error('The disk is full');
  }),
  exporter: createBrowserExporter(),
  workers: createBrowserWorkers(),
  DatePicker: BrowserDatePicker,
  now,
};

// Browser tests and benchmarks fill and inspect the storage through this.
Object.assign(window, { previewStorage: storage });

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewShell>
    <App services={services} />
  </PreviewShell>,
);
