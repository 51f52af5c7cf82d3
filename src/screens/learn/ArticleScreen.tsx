import type { ScreenProps } from '../shared/routes';

import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { articleAfter, articleOf, isGuide } from '../../learn/articles';
import { Caption } from '../../ui/Caption';
import { useExplain } from '../shared/Info';
import { Screen } from '../shared/Screen';
import { ArticleRow } from './ArticleRow';
import { GuideArticle } from './GuideArticle';
import { IndicatorArticle } from './IndicatorArticle';
import { RelatedTerms } from './RelatedTerms';
import { TryIt } from './TryIt';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>) {
  const explain = useExplain();
  const { id, title, related } = articleOf(route.params.id);
  const next = articleAfter(id);
  return (
    <Screen title={title} pushed>
      <ScrollView key={id} contentContainerStyle={styles.page}>
        {isGuide(id) ? <GuideArticle id={id} /> : <IndicatorArticle id={id} />}
        <RelatedTerms ids={related} onOpen={explain} />
        {next && (
          <>
            <Caption title="Read next" />
            <Divider bold />
            <ArticleRow article={next} onPress={() => navigation.setParams({ id: next.id })} />
          </>
        )}
      </ScrollView>
      {!isGuide(id) && <TryIt id={id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: 20 } });
