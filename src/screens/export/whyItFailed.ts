import { WriteError } from '../../export/exporter';
import { PriceSourceError } from '../../prices/source';
import { explain } from '../../state/prompts';

/** Why an export failed and what to do next, in words for the user. */
export function whyItFailed(error: unknown): string {
  if (error instanceof WriteError) return error.message;
  if (!(error instanceof PriceSourceError)) return explain(error);
  const cause = error.kind === 'offline' ? 'could not be reached. Check your connection' : 'is busy. Try again shortly';
  return `They are no longer on this device, and the price source ${cause}.`;
}
