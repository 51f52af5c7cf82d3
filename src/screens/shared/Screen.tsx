import type { ReactNode } from 'react';

import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';
import { useNavigator } from './routes';

interface HeaderProps {
  title: string;
  /** A screen that was pushed over the tabs: it has a Back button, and reaches the bottom of the display. */
  pushed?: boolean;
  /** At the right of the title. */
  aside?: ReactNode;
}

function Header({ title, pushed, aside }: HeaderProps) {
  const styles = useStyles();
  const navigator = useNavigator();
  const back = () => navigator.isFocused() && navigator.goBack();
  return (
    <View style={[styles.header, pushed && styles.pushedHeader]}>
      {pushed && <IconButton icon={faChevronLeft} color="body" label="Back" onPress={back} style={styles.back} />}
      <Text
        role="heading"
        variant={pushed ? 'title' : 'heading'}
        numberOfLines={1}
        style={[styles.title, pushed && layout.fill]}
      >
        {title}
      </Text>
      {aside}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** Uses a tablet's whole width, where other screens keep a readable column. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** A screen's frame: its header, clear of the status bar, the home bar and the keyboard. */
export function Screen({ fullWidth, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = fullWidth ? undefined : layout.column;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.rule}>
        <View style={width}>
          <Header {...header} />
        </View>
      </View>
      <View style={[layout.fill, width, header.pushed && { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  rule: { borderBottomWidth: 1, borderColor: colors.divider },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingHorizontal: GUTTER, gap: 10 },
  pushedHeader: { paddingLeft: 0 },
  back: { marginRight: -12 },
  title: { flexGrow: 1 },
}));
