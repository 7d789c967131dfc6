import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from './AppText';

const styles = StyleSheet.create({hint: {paddingVertical: 24}});

export const EmptyHint = ({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children?: ReactNode;
}) => (
  <View style={[layout.block, styles.hint]}>
    <AppText role="heading" size="heading" tone="accent" style={layout.centredText}>
      {title}
    </AppText>
    <AppText tone="muted" style={layout.centredText}>
      {hint}
    </AppText>
    {children}
  </View>
);
