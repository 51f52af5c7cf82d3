export type SearchWorkers = object;
