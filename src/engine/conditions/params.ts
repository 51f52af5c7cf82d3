export interface ParamSpec {
  label: string;
  initial: number;
  min: number;
  max: number;
  /** The value must stay under `max`. */
  maxExcluded?: true;
  whole?: true;
  unit?: '%' | '×';
  /** A change that is small but worth trying, for a search's suggested range. */
  step: number;
}

export function count(label: string, initial: number, max: number): ParamSpec {
  return { label, initial, min: 1, max, whole: true, step: 1 };
}

export function length(initial: number, label = 'Length'): ParamSpec {
  return { ...count(label, initial, 400), min: 2 };
}

/** A Wilder average remembers twice as long as an EMA, so a longer one would not settle within the warm-up. */
export function wilderLength(initial: number, label = 'Length'): ParamSpec {
  return { ...length(initial, label), max: 200 };
}

export function smoothing(initial: number, label: string): ParamSpec {
  return count(label, initial, 400);
}

export function rise(label: string, initial: number): ParamSpec {
  return { label, initial, min: 0.05, max: 1000, unit: '%', step: 0.5 };
}

export function fall(label: string, initial: number): ParamSpec {
  return { ...rise(label, initial), max: 100, maxExcluded: true };
}

export function level(initial: number): ParamSpec {
  return { label: 'Level', initial, min: 1, max: 99, step: 5 };
}

export function multiple(label: string, initial: number): ParamSpec {
  return { label, initial, min: 0.1, max: 20, unit: '×', step: 0.25 };
}
