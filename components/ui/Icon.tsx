import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {useColors} from '../../stylesheets';
import type {Tone} from './AppText';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {name: IconName; tone?: Tone; color?: string; size?: number};

/** Always beside words that say the same, so screen readers skip it. */
export const Icon = ({name, tone = 'accent', color, size = 24}: Props) => {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
};
