import type { Services } from '../services';
import type { Settings } from '../storage/preferences';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { Appearance } from 'react-native';

import { App } from '../App';
import { createBitstampSource } from '../prices/bitstamp';
import { PhoneDatePicker } from './PhoneDatePicker';
import { createPhoneExporter } from './phoneExporter';
import { createWebViewWorkers } from './webViewWorkers';

function connectToPhone() {
  const { workers, WorkerHost } = createWebViewWorkers();
  const services: Services = {
    prices: createBitstampSource(),
    storage: createAsyncStorage('hindcast'),
    exporter: createPhoneExporter(),
    workers,
    DatePicker: PhoneDatePicker,
    now: () => Date.now(),
  };
  return { services, WorkerHost };
}

/** Dialogs, pickers, the keyboard and the share sheet are the system's, and take their colours from this. */
function setNativeAppearance(appearance: Settings['appearance']) {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}

/** The phone's root component: the app on the real services. */
export function PhoneApp() {
  const [{ services, WorkerHost }] = useState(connectToPhone);
  return (
    <>
      <WorkerHost />
      <App services={services} onAppearance={setNativeAppearance} />
    </>
  );
}
