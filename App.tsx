import {NavigationContainer} from '@react-navigation/native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Screens} from './components';
import {AppFrame} from './components/ui/AppFrame';
import {Icon, type IconName} from './components/ui/Icon';
import {ServicesGate} from './components/app/ServicesGate';
import {resetResultsStore} from './components/entries/results-store';
import {device} from './services';
import {useScheme} from './stylesheets';
import {libraryThemes} from './stylesheets/library-themes';
import './translation';

const paperSettings = {
  icon: ({name, color, size}: {name: string; color?: string; size: number}) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

const App = () => {
  const themes = libraryThemes[useScheme()];
  return (
    <SafeAreaProvider>
      <AppFrame>
        <PaperProvider theme={themes.paper} settings={paperSettings}>
          <ServicesGate device={device} onCleared={resetResultsStore}>
            <NavigationContainer theme={themes.navigation}>
              <Screens />
            </NavigationContainer>
          </ServicesGate>
        </PaperProvider>
      </AppFrame>
    </SafeAreaProvider>
  );
};

export default App;
