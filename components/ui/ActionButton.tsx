import {layout, RADIUS, themedStyles} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TapProps} from './Touchable';

const TONES = {main: 'onBrand', outlined: 'accent', plain: 'accent', danger: 'error'} as const;

type Props = TapProps & {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
};

const useStyles = themedStyles(colors => ({
  button: {
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  main: {backgroundColor: colors.brand},
  outlined: {borderWidth: 1, borderColor: colors.outline},
  danger: {borderWidth: 1, borderColor: colors.error},
  plain: {paddingHorizontal: 10},
  label: {flexShrink: 1, textAlign: 'center'},
}));

/** Unlike Paper's button, its label wraps when the text is large. */
export const ActionButton = ({label, kind = 'main', icon, style, ...props}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[layout.row, styles.button, styles[kind], style]}
      {...props}>
      {icon && <Icon name={icon} tone={TONES[kind]} />}
      <AppText size="bold" tone={TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};
