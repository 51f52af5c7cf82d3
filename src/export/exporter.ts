export type Exporter = object;
