import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';

import {Roboto_400Regular} from '@expo-google-fonts/roboto/400Regular';
import {Roboto_500Medium} from '@expo-google-fonts/roboto/500Medium';
import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import {useFonts} from 'expo-font';

import type {AppProcess} from '@/app/AppProcess';
import {Startup} from '@/app/Startup';
import {ScreenFailure} from '@/components/layout/ScreenFailure';
import {materialTheme} from '@/theme';
import {i18n} from '@/translations';

const FONT_FILES = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...Icons.font,
};

export const App = ({process}: {process: AppProcess}) => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={materialTheme}>
          <ErrorBoundary FallbackComponent={ScreenFailure}>
            <Startup process={process} />
          </ErrorBoundary>
        </PaperProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
};
