import { Screen } from '../shared/Screen';

export function TradeScreen() {
  return (
    <Screen title="Trade" pushed>
      {null}
    </Screen>
  );
}
