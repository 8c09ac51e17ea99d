import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useQueryClient} from '@tanstack/react-query';
import {Platform, StyleSheet, View} from 'react-native';
import {useBrowserHistory} from './components/device/browserHistory.js';
import PageGuard from './components/layout/PageGuard.js';
import TabBar from './components/layout/TabBar.js';
import {reportError} from './data/device/crashReports.js';
import {useLibrary} from './data/store/LibraryContext.js';
import {rereadStaleQueries} from './data/store/queryClient.js';
import {t} from './logic/wording/index.js';
import {navigationTheme} from './styles/theme.js';

// A page's code runs when the page is first opened, so that launch does not wait for it.
const TABS = [
  {
    name: 'Library',
    load: () => require('./pages/Library/Library.js'),
    icon: 'bookshelf',
  },
  {
    name: 'Engagements',
    load: () => require('./pages/Engagements/Engagements.js'),
    icon: 'calendar-month',
  },
  {
    name: 'Scripture',
    load: () => require('./pages/Scripture/Scripture.js'),
    icon: 'book-cross',
  },
  {
    name: 'Statistics',
    load: () => require('./pages/Statistics/Statistics.js'),
    icon: 'chart-bar',
  },
  {
    name: 'Settings',
    load: () => require('./pages/Settings/Settings.js'),
    icon: 'cog',
  },
];

// These open inside whichever tab asks, so that Back leads where the user came from.
const PAGES_IN_TABS = {
  SermonDetail: () => require('./pages/SermonDetail/SermonDetail.js'),
  SermonList: () => require('./pages/SermonList/SermonList.js'),
  SermonVersions: () => require('./pages/SermonVersions/SermonVersions.js'),
  ScriptureBook: () => require('./pages/ScriptureBook/ScriptureBook.js'),
  ScriptureChapter: () =>
    require('./pages/ScriptureChapter/ScriptureChapter.js'),
  Churches: () => require('./pages/Churches/Churches.js'),
  ChurchHistory: () => require('./pages/ChurchHistory/ChurchHistory.js'),
  Tidy: () => require('./pages/Tidy/Tidy.js'),
  RecentlyDeleted: () => require('./pages/RecentlyDeleted/RecentlyDeleted.js'),
  RefusedChanges: () => require('./pages/RefusedChanges/RefusedChanges.js'),
  Export: () => require('./pages/Export/Export.js'),
  PublicProfile: () => require('./pages/PublicProfile/PublicProfile.js'),
  ProfilePreview: () => require('./pages/ProfilePreview/ProfilePreview.js'),
  Account: () => require('./pages/Account/Account.js'),
  LostAccount: () => require('./pages/LostAccount/LostAccount.js'),
  DeleteAccount: () => require('./pages/DeleteAccount/DeleteAccount.js'),
};

// These cover the tab bar, so that a stray thumb cannot leave them.
const PAGES_OVER_TABS = {
  SermonEditor: () => require('./pages/SermonEditor/SermonEditor.js'),
  Pulpit: () => require('./pages/Pulpit/Pulpit.js'),
  EngagementForm: () => require('./pages/EngagementForm/EngagementForm.js'),
  Import: () => require('./pages/Import/Import.js'),
};

const PAGE_NAMES = {
  tabs: TABS.map(({name}) => name),
  inTabs: Object.keys(PAGES_IN_TABS),
  overTabs: Object.keys(PAGES_OVER_TABS),
};

const Stack = createStackNavigator();
const BottomTabs = createBottomTabNavigator();

const styles = StyleSheet.create({card: {flex: 1}});
// By this mark, web/page.css takes hidden screens out of layout and of the Tab key's way.
const SCREEN_MARK = {screen: ''};
const stackProps = {
  // A browser would lay a detached screen out again from nothing on Back.
  detachInactiveScreens: Platform.OS !== 'web',
  screenOptions: {headerShown: false, cardStyle: styles.card},
  screenLayout: ({children}) => (
    <View dataSet={SCREEN_MARK} style={styles.card}>
      <PageGuard onError={(error) => reportError(error, 'screen')}>
        {children}
      </PageGuard>
    </View>
  ),
};
const documentTitle = {formatter: () => t('common.appName')};
const renderTabBar = (props) => <TabBar {...props} />;

// Two Editors on one sermon would write over each other's draft.
const IDS = {SermonEditor: ({params}) => params?.draftId ?? params?.sermonId};

const screensOf = (pages) =>
  Object.entries(pages).map(([name, load]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={() => load().default}
      getId={IDS[name]}
    />
  ));

function TabStack(props) {
  const {name, load} = TABS.find(
    (tab) => `${tab.name}Tab` === props.route.name,
  );
  return (
    <Stack.Navigator {...stackProps}>
      {screensOf({[name]: load, ...PAGES_IN_TABS})}
    </Stack.Navigator>
  );
}

function Tabs() {
  return (
    <BottomTabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
    >
      {TABS.map(({name, icon}) => (
        <BottomTabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          options={{title: t(`common.tabs.${name}`), icon}}
        />
      ))}
    </BottomTabs.Navigator>
  );
}

export default function Navigation() {
  const queryClient = useQueryClient();
  const navigation = useNavigationContainerRef();
  const {ownerId} = useLibrary().db;
  const firstState = useBrowserHistory(navigation, PAGE_NAMES, ownerId);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={firstState}
      theme={navigationTheme}
      documentTitle={documentTitle}
      onStateChange={() => rereadStaleQueries(queryClient)}
    >
      <Stack.Navigator {...stackProps}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* Study help opens a sermon, and what that leads to, over the Editor. */}
        {screensOf({...PAGES_OVER_TABS, ...PAGES_IN_TABS})}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
