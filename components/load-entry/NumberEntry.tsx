import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {isLongNumber, type LogNumber} from '../../models/log-number';
import {fonts, GUTTER, layout, RADIUS, TARGET, themedStyles} from '../../stylesheets';
import {useWrite} from '../app/use-write';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {ErrorNotice} from '../ui/ErrorNotice';
import {IconButton} from '../ui/IconButton';
import {Suggestions} from './Suggestions';
import {useFieldFocus, type FocusRule, type InputRef} from './use-field-focus';
import {useActions, useLoadEntry} from './use-load-entry';
import {useNumberField} from './use-number-field';

type Props = {
  focusRule: FocusRule;
  /** Shown in place of the suggestions and the children. */
  panel: ReactNode;
  /** Shown while nothing is being typed, and under a refused number's matches. */
  children: ReactNode;
};

const useStyles = themedStyles(colors => ({
  line: {paddingHorizontal: GUTTER, paddingVertical: 2},
  field: {
    // With large text, Add moves under the field instead of squeezing it.
    flexBasis: 210,
    flexGrow: 100,
    gap: 0,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.accent,
  },
  input: {
    minWidth: 0,
    minHeight: TARGET,
    paddingLeft: 12,
    paddingVertical: 4,
    // The frame around it is its focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 22,
  },
  placeholder: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingLeft: 12,
    pointerEvents: 'none',
  },
  add: {minWidth: 76, flexGrow: 1, alignSelf: 'stretch'},
  hidden: {display: 'none'},
}));

export const NumberEntry = ({focusRule, panel, children}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const input: InputRef = useRef(null);
  const field = useNumberField(input);
  const {handlers, focus} = useFieldFocus(input, focusRule, field.addTyped);
  const usesNumberPad = useLoadEntry(state => !!state.preferences?.usesNumberPad);
  const {changePreferences} = useActions();
  const switching = useWrite();
  const hasResult = useLoadEntry(state => !!state.result);
  const isTyping = field.query !== '';

  const fill = (logNumber: LogNumber) => {
    field.fill(logNumber);
    focus();
  };

  return (
    <>
      <View style={[layout.wrap, styles.line]}>
        <View style={[layout.row, styles.field]}>
          <View style={layout.fill}>
            {/* Not the input's own placeholder: on a phone, the field always holds a mark. */}
            {!isTyping && (
              <View aria-hidden style={styles.placeholder}>
                <AppText size="large" tone="muted" numberOfLines={1}>
                  {t('common.logNumber')}
                </AppText>
              </View>
            )}
            <TextInput
              ref={input}
              {...field.handlers}
              {...handlers}
              // MainActivity.kt handles Tab and Enter for the field of this id.
              nativeID="log-number"
              aria-label={t('common.logNumber')}
              inputMode={focusRule.isSilent ? 'none' : usesNumberPad ? 'numeric' : 'text'}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              disableFullscreenUI
              // Over a number pad, iOS would add a bar for it.
              returnKeyType={usesNumberPad ? undefined : 'done'}
              submitBehavior="submit"
              style={styles.input}
            />
          </View>
          {isTyping && (
            <IconButton icon="close" label={t('loadEntry.clear')} onPress={field.clear} />
          )}
          {/* A long number that has come back needs the room. */}
          {!(hasResult && isLongNumber(field.query)) && (
            <IconButton
              icon={usesNumberPad ? 'keyboard-outline' : 'dialpad'}
              label={t(usesNumberPad ? 'loadEntry.fullKeyboard' : 'loadEntry.numberPad')}
              onPress={() =>
                switching.run(() => changePreferences({usesNumberPad: !usesNumberPad}))
              }
            />
          )}
        </View>
        <ActionButton label={t('loadEntry.add')} style={styles.add} onPress={field.addTyped} />
      </View>
      <View style={layout.gutters}>
        <ErrorNotice error={switching.error} />
      </View>
      {panel ||
        (isTyping && <Suggestions query={field.query} onPick={fill} onAdd={field.addSuggested} />)}
      {/* Hidden, not unmounted: it comes back after every log. */}
      <View style={((isTyping && !hasResult) || !!panel) && styles.hidden}>{children}</View>
    </>
  );
};
