import type { DocumentFormat } from './document';

import { z } from 'zod';

import { FORMAT_VERSION, parseJson } from './envelope';
import { runSchema } from './run';

const runListSchema = z.object({
  /** Newest first. */
  runs: z.array(runSchema),
  /** Removed runs whose detail may still be stored. No other detail is ever removed, so a damaged run keeps its own. */
  discarded: z.array(z.object({ id: z.string(), trades: z.int() })),
});

export type RunList = z.infer<typeof runListSchema>;

const looseSchema = z.object({ data: z.object({ runs: z.array(z.unknown()) }) });

export const RUN_LIST_FORMAT: DocumentFormat<RunList> = {
  key: 'runs',
  schema: runListSchema,
  initial: { runs: [], discarded: [] },

  // One run a line, so that a value that was cut short or garbled still gives up its other runs.
  serialize({ runs, discarded }) {
    const lines = runs.map((run) => JSON.stringify(run)).join(',\n');
    return `{"version":${FORMAT_VERSION},"data":{"discarded":${JSON.stringify(discarded)},"runs":[\n${lines}\n]}}`;
  },

  salvage(text) {
    const candidates =
      looseSchema.safeParse(parseJson(text)).data?.data.runs ??
      text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
    return { runs: candidates.flatMap((candidate) => runSchema.safeParse(candidate).data ?? []), discarded: [] };
  },
};
