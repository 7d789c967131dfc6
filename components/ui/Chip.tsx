import type {ComponentProps} from 'react';
import {layout, RADIUS, themedStyles} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  label: string;
  isOn: boolean;
  icon?: IconName;
};

const useStyles = themedStyles(colors => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: {backgroundColor: colors.brand, borderColor: colors.brand},
}));

export const Chip = ({label, isOn, icon, ...props}: Props) => {
  const styles = useStyles();
  const tone = isOn ? 'onBrand' : 'text';
  return (
    <Touchable aria-label={label} style={[layout.row, styles.chip, isOn && styles.on]} {...props}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <AppText size={isOn ? 'bold' : 'body'} tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};
