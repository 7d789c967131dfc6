import {NavigationContainer} from '@react-navigation/native';
import {KeyboardAvoidingView} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Screens} from './components';
import {Icon, type IconName} from './components/ui/Icon';
import {ServicesGate} from './components/app/ServicesGate';
import {resetSessionStore} from './components/entries/store';
import {device} from './services';
import {themedStyles, useScheme} from './stylesheets';
import {libraryThemes} from './stylesheets/library-themes';
import './translation';

const useStyles = themedStyles(colors => ({page: {flex: 1, backgroundColor: colors.page}}));

const paperSettings = {
  icon: ({name, color, size}: {name: string; color?: string; size: number}) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

const App = () => {
  const themes = libraryThemes[useScheme()];
  return (
    <SafeAreaProvider>
      {/* Around Paper's portal too, so that dialogs also make room for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={useStyles().page}>
        <PaperProvider theme={themes.paper} settings={paperSettings}>
          <ServicesGate device={device} onCleared={resetSessionStore}>
            <NavigationContainer theme={themes.navigation}>
              <Screens />
            </NavigationContainer>
          </ServicesGate>
        </PaperProvider>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
};

export default App;
