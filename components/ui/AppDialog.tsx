import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator, Modal, Portal} from 'react-native-paper';
import {GUTTER, layout, RADIUS, themedStyles} from '../../stylesheets';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {ErrorNotice} from './ErrorNotice';

type Props = {
  title: string;
  error?: unknown;
  /** Its write has begun: the dialog shows that, and cannot be dismissed. */
  isBusy?: boolean;
  onDismiss: () => void;
  actions?: ReactNode;
  children: ReactNode;
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '94%',
    borderRadius: RADIUS * 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  title: {paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4},
  footer: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline},
  actions: {justifyContent: 'flex-end'},
}));

/** Scrolls above its buttons, so it fits over a keyboard. Render it through `inPortal`. */
export const AppDialog = ({title, error, isBusy, onDismiss, actions, children}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      visible
      dismissable={!isBusy}
      dismissableBackButton={!isBusy}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={styles.frame}>
      <View role="dialog" aria-label={title} style={layout.shrink}>
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <AppText role="heading" size="title" tone="accent" style={styles.title}>
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={[layout.block, styles.footer]}>
          <ErrorNotice error={error} />
          <View style={[layout.wrap, styles.actions]}>
            {isBusy && <ActivityIndicator aria-label={t('common.working')} />}
            <ActionButton
              kind="plain"
              label={t('common.cancel')}
              disabled={isBusy}
              onPress={onDismiss}
            />
            {actions}
          </View>
        </View>
      </View>
    </Modal>
  );
};

/** Moves a whole dialog into the portal: a text field flickers when its state lives outside. */
export const inPortal =
  <DialogProps extends object>(Dialog: ComponentType<DialogProps>) =>
  (props: DialogProps) => (
    <Portal>
      <Dialog {...props} />
    </Portal>
  );
