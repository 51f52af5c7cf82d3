import type { Exporter } from '../export/exporter';

export function createPhoneExporter(): Exporter {
  return {};
}
