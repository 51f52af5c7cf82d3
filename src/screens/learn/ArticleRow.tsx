import type { Article } from '../../learn/articles';

import { Row } from '../../ui/Row';
import { Thumbnail } from './Thumbnail';

export function ArticleRow({ article: { id, title, summary }, onPress }: { article: Article; onPress(): void }) {
  return <Row chevron title={title} detail={summary} before={<Thumbnail id={id} />} onPress={onPress} />;
}
