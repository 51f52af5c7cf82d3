import type { ComponentType } from 'react';
import type { Exporter } from './export/exporter';
import type { SearchWorkers } from './optimizer/workers';
import type { PriceSource } from './prices/source';
import type { KeyValueStore } from './storage/keyValueStore';

/** A modal date picker, open for as long as it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  date: string;
  min: string;
  max: string;
  onPick(date: string): void;
  onCancel(): void;
}

/** All that the app needs from outside. The phone entry hands in the real ones, and the preview its stand-ins. */
export interface Services {
  prices: PriceSource;
  storage: KeyValueStore;
  exporter: Exporter;
  workers: SearchWorkers;
  DatePicker: ComponentType<DatePickerProps>;
  /** The time, in Unix milliseconds. */
  now(): number;
}
