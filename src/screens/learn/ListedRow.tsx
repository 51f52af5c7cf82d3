import type { Listed } from '../../learn/contents';

import { memo } from 'react';

import { CATEGORIES } from '../../learn/glossary/entry';
import { Badge } from '../../ui/Badge';
import { Caption } from '../../ui/Caption';
import { Row } from '../../ui/Row';
import { useExplain } from '../shared/Info';
import { useNavigator } from '../shared/routes';
import { ArticleRow } from './ArticleRow';

export const ListedRow = memo(function ListedRow({ item, showsCategory }: { item: Listed; showsCategory: boolean }) {
  const explain = useExplain();
  const navigator = useNavigator();
  if (item.kind === 'caption') return <Caption title={item.title} />;
  if (item.kind === 'term') {
    const { id, title, summary, category } = item.entry;
    const badge = showsCategory && <Badge label={CATEGORIES[category].short} />;
    return <Row title={title} detail={summary} after={badge} onPress={() => explain(id)} />;
  }
  return <ArticleRow article={item.article} onPress={() => navigator.navigate('Article', { id: item.article.id })} />;
});
