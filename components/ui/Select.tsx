import {useState, type ComponentProps} from 'react';
import {AppDialog, inPortal} from './AppDialog';
import {OptionRow} from './OptionRow';
import {SelectRow} from './SelectRow';

type Option = ComponentProps<typeof OptionRow>;
type DialogProps = {title: string; options: Option[]; onDismiss: () => void};

/** Closes when an option is picked. If that throws, it stays and says why. */
export const OptionDialog = inPortal(({title, options, onDismiss}: DialogProps) => {
  const [error, setError] = useState<unknown>();
  const pick = (option: Option) => {
    try {
      option.onPress();
      onDismiss();
    } catch (refusal) {
      setError(refusal);
    }
  };
  const renderItem = (option: Option) => <OptionRow {...option} onPress={() => pick(option)} />;
  return <AppDialog {...{title, error, onDismiss}} list={{items: options, renderItem}} />;
});

type Props = Omit<ComponentProps<typeof SelectRow>, 'onPress'> & {options: () => Option[]};

export const Select = ({options, ...row}: Props) => {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <SelectRow {...row} onPress={() => setOpen(true)} />
      {isOpen && <OptionDialog title={row.label} options={options()} onDismiss={close} />}
    </>
  );
};
