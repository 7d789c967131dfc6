import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {fonts, layout, RADIUS, TARGET, themedStyles, useColors} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {Suggestions} from './Suggestions';
import {useNumberField, type Submission} from './use-number-field';

type Props = {
  onSubmit: (submission: Submission) => Promise<boolean>;
  /** The field takes the focus back whenever this changes, as it does after a dialog. */
  focusKey: unknown;
  /** Shown while nothing is being typed. */
  children: ReactNode;
};

const useStyles = themedStyles(colors => ({
  input: {
    // With large text, Add moves under the field instead of squeezing it.
    flexBasis: 200,
    flexGrow: 100,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.accent,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 22,
  },
  add: {minWidth: 84, flexGrow: 1},
  hidden: {display: 'none'},
}));

export const NumberEntry = ({onSubmit, focusKey, children}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {input, query, handlers, add, fill} = useNumberField(onSubmit);
  useEffect(() => input.current?.focus(), [input, focusKey]);

  return (
    <>
      <View style={[layout.wrap, layout.gutters]}>
        <TextInput
          ref={input}
          {...handlers}
          aria-label={t('common.logNumber')}
          placeholder={t('common.logNumber')}
          placeholderTextColor={useColors().outline}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="submit"
          style={styles.input}
        />
        <ActionButton label={t('loadEntry.add')} style={styles.add} onPress={add} />
      </View>
      {query !== '' && <Suggestions query={query} onPick={fill} />}
      {/* Hidden, not unmounted: it comes back after every log. */}
      <View style={query !== '' && styles.hidden}>{children}</View>
    </>
  );
};
