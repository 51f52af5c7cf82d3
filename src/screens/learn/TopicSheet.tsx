import type { TermId } from '../../learn/glossary/entry';
import type { Routes } from '../shared/routes';

import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { articleOf } from '../../learn/articles';
import { GLOSSARY } from '../../learn/glossary';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { ArticleRow } from './ArticleRow';
import { Example } from './Example';
import { ParamNotes } from './ParamNotes';
import { RelatedTerms } from './RelatedTerms';

/** A glossary entry in a sheet. Related terms open in the same sheet, with a way back. */
export function TopicSheet({ topic, onClose }: { topic: TermId; onClose(): void }) {
  const [followed, setFollowed] = useState<readonly TermId[]>([]);
  const [current, previous] = [...followed, topic];
  const { title, summary, body, example, params, related, article } = GLOSSARY[current];
  // The sheet is above every screen, so it asks the container and not a screen's navigator.
  const container = useContext(NavigationContainerRefContext);
  const isBeingRead = (container?.getCurrentRoute()?.params as Partial<Routes['Article']> | undefined)?.id === article;

  function read(id: string) {
    onClose();
    container?.dispatch(StackActions.push('Article', { id }));
  }

  return (
    <Sheet title={title} page={current} onClose={onClose}>
      {previous && (
        <Button
          kind="plain"
          icon={faChevronLeft}
          label={`Back to ${GLOSSARY[previous].title}`}
          onPress={() => setFollowed(followed.slice(1))}
          style={styles.back}
        />
      )}
      <View style={styles.words}>
        <Text variant="reading" weight="medium" color="strong">
          {summary}
        </Text>
        <Text variant="reading">{body}</Text>
      </View>
      <Example text={example} />
      {params && <ParamNotes params={params} />}
      <RelatedTerms ids={related} onOpen={(id) => setFollowed([id, ...followed])} />
      {article && !isBeingRead && (
        <>
          <Caption title="Read more" />
          <Divider bold />
          <ArticleRow article={articleOf(article)} onPress={() => read(article)} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginHorizontal: 5, marginTop: -4 },
  words: { paddingHorizontal: GUTTER, gap: 6 },
});
