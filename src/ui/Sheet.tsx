import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
  BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { COLUMN_WIDTH, layout, useFrame } from './Frame';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { GUTTER, makeStyles, RADIUS } from './theme';

interface SheetProps {
  title: string;
  /** Called once it has been swiped or tapped away. Without it the sheet has no title bar and cannot be dismissed. */
  onClose?(): void;
  /** Stays under the title while the rest scrolls. Such a sheet is always tall, so it does not jump as a list narrows. */
  pinned?: ReactNode;
  /** Follows the content, within the gutters. */
  footer?: ReactNode;
  /** For content with vertical gestures of its own. */
  dragByHandleOnly?: boolean;
  /** Names what the sheet shows. When it changes, the sheet scrolls back to its top. */
  page?: string;
  /** Keeps the end in sight as the keyboard takes room, while a field down there is being typed in. */
  showsEnd?: boolean;
  children: ReactNode;
}

const TALL = ['100%'];
const MOTION = { duration: 220 };

// The library takes these parts as component types, which must keep their identity or a field in them loses its focus.
const PartsContext = createContext<Omit<SheetProps, 'children'>>({ title: '' });

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { onClose } = useContext(PartsContext);
  const { close } = useBottomSheet();
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.value + 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, useStyles().backdrop, fade]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onClose && close()} style={layout.fill} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function TitleBar() {
  const styles = useStyles();
  const { title, onClose, pinned } = useContext(PartsContext);
  const { close } = useBottomSheet();
  if (!onClose) return <View style={styles.topEdge} />;
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
          {title}
        </Text>
        <IconButton icon={faXmark} label="Close" onPress={() => close()} />
      </View>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
    </View>
  );
}

/** A bottom sheet, open for as long as it is mounted. It scrolls, and stays above the keyboard. */
export function Sheet({ children, ...parts }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useFrame();
  const { title, onClose, pinned, footer, dragByHandleOnly, page, showsEnd } = parts;
  const topInset = insets.top + 24;
  const [room, setRoom] = useState<number>();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [page]);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay name={title} onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
          <PartsContext value={parts}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              snapPoints={pinned ? TALL : undefined}
              enableDynamicSizing={!pinned}
              enablePanDownToClose={onClose !== undefined}
              enableContentPanningGesture={onClose !== undefined && !dragByHandleOnly}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              animationConfigs={MOTION}
              topInset={topInset}
              // One point short of the top: the library ignores a move to position 0, and would stay under the keyboard.
              maxDynamicContentSize={room && room - topInset - 1}
              onClose={onClose}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={TitleBar}
              style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
            >
              <BottomSheetScrollView
                ref={scroller}
                onLayout={() => showsEnd && scroller.current?.scrollToEnd({ animated: false })}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
              >
                {children}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
                <View style={{ height: insets.bottom + GUTTER }} />
              </BottomSheetScrollView>
            </BottomSheet>
          </PartsContext>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.pressed,
    pointerEvents: 'none',
  },
  topEdge: { height: RADIUS.sheet },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.pressed },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, paddingBottom: 2 },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.divider },
  footer: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: 10 },
}));
