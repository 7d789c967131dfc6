import type {ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal, type DialogList} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {useWrite} from './use-write';

type Props<Item> = {
  title: string;
  body: string;
  confirmLabel: string;
  /** If it rejects, the dialog stays and says why. */
  onConfirm: () => Promise<unknown>;
  onDismiss: () => void;
  canConfirm?: boolean;
  list?: DialogList<Item>;
  children?: ReactNode;
};

/** Asks before something is lost. */
export const Confirmation = <Item,>({
  body,
  confirmLabel,
  onConfirm,
  canConfirm = true,
  children,
  ...dialog
}: Props<Item>) => {
  const {run, isBusy, error} = useWrite();
  const confirm = (
    <ActionButton
      testID="confirm"
      kind="danger"
      label={confirmLabel}
      disabled={isBusy || !canConfirm}
      onPress={() => run(onConfirm)}
    />
  );
  return (
    <AppDialog {...dialog} error={error} isBusy={isBusy} actions={confirm}>
      <View style={layout.block}>
        <AppText>{body}</AppText>
        {children}
      </View>
    </AppDialog>
  );
};

export const ConfirmDialog = inPortal(Confirmation<never>);
