import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from './Button';
import { layout } from './Frame';
import { Text } from './Text';
import { makeStyles, RADIUS, TOUCH_SIZE } from './theme';

export interface NoticeProps {
  tone: 'info' | 'warning' | 'error';
  title: string;
  message?: string;
  actions?: readonly { label: string; run(): void }[];
  /** Sits in the top right corner, such as an ⓘ or a close button. */
  corner?: ReactNode;
  /** At full width, between the words and the actions. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted card with a coloured edge: advice, a banner or a failure. */
export function Notice({ tone, title, message, actions = [], corner, children, style }: NoticeProps) {
  const styles = useStyles();
  useEffect(() => {
    // On a phone, the alert role alone announces nothing.
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, styles[tone], style]}>
      <View style={[styles.words, actions.length > 0 && styles.beforeActions]}>
        <Text variant="label" style={corner ? styles.besideCorner : undefined}>
          {title}
        </Text>
        {message !== undefined && <Text>{message}</Text>}
      </View>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, run }) => (
            <Button key={label} kind="plain" label={label} onPress={run} style={layout.shrink} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: { minHeight: TOUCH_SIZE, borderRadius: RADIUS.field, borderLeftWidth: 3 },
  info: { backgroundColor: colors.buyTint, borderLeftColor: colors.buy },
  warning: { backgroundColor: colors.warningTint, borderLeftColor: colors.warning },
  error: { backgroundColor: colors.lossTint, borderLeftColor: colors.loss },
  words: { paddingHorizontal: 12, paddingVertical: 11, gap: 2 },
  corner: { position: 'absolute', top: 0, right: 0 },
  besideCorner: { marginRight: 26 },
  beforeActions: { paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, columnGap: 4 },
}));
