import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout} from '../../stylesheets';

const styles = StyleSheet.create({centred: {flexGrow: 1, justifyContent: 'center'}});

/** A page outside the navigator, and so without a header. */
export const BarePage = ({children}: {children: ReactNode}) => (
  <SafeAreaView role="main" style={layout.fill}>
    <ScrollView contentContainerStyle={styles.centred}>{children}</ScrollView>
  </SafeAreaView>
);
