import {useTranslation} from 'react-i18next';
import {Icon} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {OfflineSnackbar} from '@/components/backup/OfflineSnackbar';
import {guardedScreen} from '@/navigation/guardedScreen';
import {FieldsScreen} from '@/screens/FieldsScreen/FieldsScreen';
import {JobsScreen} from '@/screens/JobsScreen/JobsScreen';
import {SettingsScreen} from '@/screens/SettingsScreen/SettingsScreen';
import {colours, fonts} from '@/theme';

const ICONS = {Jobs: 'clipboard-text', Fields: 'texture-box', Settings: 'cog'};

const Tab = createBottomTabNavigator<Record<keyof typeof ICONS, undefined>>();

export const HomeTabs = () => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
        screenLayout={guardedScreen}
        screenOptions={({route}) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarIcon: () => (
            <Icon source={ICONS[route.name]} size={26} color={colours.white} />
          ),
          tabBarActiveTintColor: colours.white,
          tabBarInactiveTintColor: colours.white,
          tabBarActiveBackgroundColor: colours.darkGreen,
          tabBarStyle: {
            backgroundColor: colours.green,
            height: 64 + bottom,
            borderTopWidth: 0,
          },
          tabBarLabelStyle: {fontFamily: fonts.medium, fontSize: 18},
        })}>
        <Tab.Screen name="Jobs" component={JobsScreen} />
        <Tab.Screen name="Fields" component={FieldsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <OfflineSnackbar />
    </>
  );
};
