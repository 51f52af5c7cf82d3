import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { useApp } from '../../state/context';
import { Button } from '../../ui/Button';
import { Overlay } from '../../ui/Overlay';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';

export function QuestionDialog() {
  const styles = useStyles();
  const question = useStore(useApp().prompts.$question);
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Overlay name={question.title} onBack={decline}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {question.title}
          </Text>
          <Text>{question.message}</Text>
          <View style={styles.buttons}>
            <Button label={question.no} onPress={decline} style={styles.button} />
            <Button kind="primary" label={question.yes} onPress={() => question.answer(true)} style={styles.button} />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: 20,
    gap: 8,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.pressed,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
  button: { flexGrow: 1 },
}));
