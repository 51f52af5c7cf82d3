import type { Exporter } from '../../src/export/exporter';

export function createBrowserExporter(): Exporter {
  return {};
}
