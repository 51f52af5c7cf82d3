import type { ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';

const REVEAL_WIDTH = 132;

interface SwipeToDeleteProps {
  onDelete(): Promise<unknown>;
  /** Is given a test of whether a swipe is under way, since the finger lifting from one is not a tap. */
  children(isSwiping: () => boolean): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  // The list reuses this row for another run, or keeps it if the delete failed, so it closes either way.
  async function remove() {
    await onDelete();
    swipeable.current?.reset();
    isSwiping.current = false;
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REVEAL_WIDTH * 0.7}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.front}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon icon={faTrash} size={14} color="background" />
          <Text variant="label" color="background">
            Delete
          </Text>
        </View>
      )}
    >
      {children(() => isSwiping.current)}
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  front: { backgroundColor: colors.background },
  behind: {
    width: REVEAL_WIDTH,
    // At a fractional pixel density its edge would show between the rows.
    marginVertical: 1,
    marginRight: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.loss,
  },
}));
