import {layout, RADIUS, themedStyles} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TapProps} from './Touchable';

type Props = TapProps & {
  label: string;
  isOn: boolean;
  icon?: IconName;
};

const useStyles = themedStyles(colors => ({
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: {backgroundColor: colors.brand, borderColor: colors.brand},
}));

/** Unlike Paper's chip, it is as high as a thumb needs, and its label wraps. */
export const Chip = ({label, isOn, icon, style, ...props}: Props) => {
  const styles = useStyles();
  const tone = isOn ? 'onBrand' : 'text';
  return (
    <Touchable
      aria-label={label}
      style={[layout.row, styles.chip, isOn && styles.on, style]}
      {...props}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <AppText size={isOn ? 'bold' : 'body'} tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};
