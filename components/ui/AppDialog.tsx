import {useState, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator, Dialog, Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, layout, RADIUS, themedStyles} from '../../stylesheets';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {shielded} from './DoubleTapGuard';
import {ErrorNotice} from './ErrorNotice';

const MARGIN = 12;
const MAX_WIDTH = 440;

/** Rows under the children, of which only the visible ones are drawn. */
export type DialogList<Item> = {items: readonly Item[]; renderItem: (item: Item) => ReactElement};

type Props<Item> = {
  title: string;
  error?: unknown;
  /** Its write has begun: the dialog shows that, and cannot be dismissed. */
  isBusy?: boolean;
  /** For a dialog that has nothing to cancel. */
  dismissLabel?: string;
  onDismiss: () => void;
  actions?: ReactNode;
  list?: DialogList<Item>;
  children?: ReactNode;
};

const useStyles = themedStyles(colors => ({
  room: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  frame: {
    alignSelf: 'center',
    borderRadius: RADIUS * 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  title: {paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4},
  scroll: {
    flexShrink: 1,
    paddingHorizontal: 0,
    marginBottom: 0,
    borderTopWidth: 0,
    borderColor: colors.hairline,
  },
  footer: {paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8},
  actions: {justifyContent: 'flex-end'},
}));

/** In points: on iOS, Paper would take a percentage of the dialog's own size and clip it. */
const useRoom = () => {
  const window = useWindowDimensions();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const [height, setHeight] = useState(window.height);
  const size = {
    width: Math.min(MAX_WIDTH, window.width - left - right - 2 * MARGIN),
    maxHeight: height - top - bottom - 2 * MARGIN,
  };
  return {size, setHeight};
};

/** Scrolls above its buttons, so it fits over a keyboard. Render it through `inPortal`. */
export const AppDialog = <Item,>({
  title,
  error,
  isBusy,
  dismissLabel,
  onDismiss,
  actions,
  list,
  children,
}: Props<Item>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {size, setHeight} = useRoom();
  const content = (
    <>
      <AppText role="heading" size="title" tone="accent" style={styles.title}>
        {title}
      </AppText>
      {children}
    </>
  );
  // A tap on its text must not take the focus from a field that a scanner types into.
  const scrolling = {keyboardShouldPersistTaps: 'always', tabIndex: 0} as const;

  return (
    <View style={styles.room} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {/* Paper's Dialog is this Modal with a backdrop label that cannot be translated. */}
      <Modal
        visible
        dismissable={!isBusy}
        onDismiss={isBusy ? undefined : shielded(onDismiss)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.frame, size]}>
        <View role="dialog" aria-label={title} aria-busy={isBusy} style={layout.shrink}>
          <Dialog.ScrollArea style={styles.scroll}>
            {list ? (
              <FlatList
                {...scrolling}
                data={list.items}
                renderItem={({item}) => list.renderItem(item)}
                keyExtractor={(_, index) => String(index)}
                ListHeaderComponent={content}
                initialNumToRender={12}
                windowSize={3}
                // Clipping would take the focus from a field among the children.
                removeClippedSubviews={false}
              />
            ) : (
              <ScrollView {...scrolling}>{content}</ScrollView>
            )}
          </Dialog.ScrollArea>
          <View style={styles.footer}>
            <ErrorNotice error={error} />
            <View style={[layout.wrap, styles.actions]}>
              {isBusy && <ActivityIndicator aria-label={t('common.working')} />}
              <ActionButton
                kind="plain"
                label={dismissLabel ?? t('common.cancel')}
                disabled={isBusy}
                onPress={onDismiss}
              />
              {actions}
            </View>
          </View>
        </View>
      </Modal>
    </View>
  );
};

/** Moves a whole dialog into the portal: a text field flickers when its state lives outside. */
export const inPortal =
  <DialogProps extends object>(Content: ComponentType<DialogProps>) =>
  (props: DialogProps) => (
    <Portal>
      <Content {...props} />
    </Portal>
  );
