import type { ReactNode } from 'react';

import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';

import { layout } from './Frame';
import { Icon } from './Icon';
import { Text } from './Text';
import { GUTTER, makeStyles } from './theme';
import { Touch } from './Touch';

export interface RowProps {
  title: string;
  detail?: string;
  before?: ReactNode;
  after?: ReactNode;
  onPress?(): void;
  /** Shows that a tap leads to another screen. */
  chevron?: boolean;
  /** A lighter title, for rows of data. */
  quiet?: boolean;
}

/** One row of a list, with a hairline under it. */
export function Row({ title, detail, before, after, onPress, chevron, quiet }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {before}
      <View style={layout.fill}>
        <Text variant={quiet ? 'body' : 'label'} color="strong">
          {title}
        </Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
      </View>
      {after}
      {chevron && <Icon icon={faChevronRight} size={11} />}
    </>
  );
  return onPress ? (
    <Touch onPress={() => onPress()} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 46,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
