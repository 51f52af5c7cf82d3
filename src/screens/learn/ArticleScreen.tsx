import { Screen } from '../shared/Screen';

export function ArticleScreen() {
  return (
    <Screen title="Article" pushed>
      {null}
    </Screen>
  );
}
