import { Screen } from '../shared/Screen';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
