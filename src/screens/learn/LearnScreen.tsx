import { Screen } from '../shared/Screen';

export function LearnScreen() {
  return <Screen title="Learn">{null}</Screen>;
}
