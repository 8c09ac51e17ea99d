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
import Account from './pages/Account/Account.js';
import Churches from './pages/Churches/Churches.js';
import ChurchHistory from './pages/ChurchHistory/ChurchHistory.js';
import DeleteAccount from './pages/DeleteAccount/DeleteAccount.js';
import EngagementForm from './pages/EngagementForm/EngagementForm.js';
import Engagements from './pages/Engagements/Engagements.js';
import Export from './pages/Export/Export.js';
import Import from './pages/Import/Import.js';
import Library from './pages/Library/Library.js';
import LostAccount from './pages/LostAccount/LostAccount.js';
import ProfilePreview from './pages/ProfilePreview/ProfilePreview.js';
import PublicProfile from './pages/PublicProfile/PublicProfile.js';
import Pulpit from './pages/Pulpit/Pulpit.js';
import RecentlyDeleted from './pages/RecentlyDeleted/RecentlyDeleted.js';
import Scripture from './pages/Scripture/Scripture.js';
import ScriptureBook from './pages/ScriptureBook/ScriptureBook.js';
import ScriptureChapter from './pages/ScriptureChapter/ScriptureChapter.js';
import SermonDetail from './pages/SermonDetail/SermonDetail.js';
import SermonEditor from './pages/SermonEditor/SermonEditor.js';
import SermonList from './pages/SermonList/SermonList.js';
import SermonVersions from './pages/SermonVersions/SermonVersions.js';
import Settings from './pages/Settings/Settings.js';
import Statistics from './pages/Statistics/Statistics.js';
import Tidy from './pages/Tidy/Tidy.js';
import RefusedChanges from './pages/RefusedChanges/RefusedChanges.js';
import {navigationTheme} from './styles/theme.js';

const TABS = [
  {name: 'Library', page: Library, icon: 'bookshelf'},
  {name: 'Engagements', page: Engagements, icon: 'calendar-month'},
  {name: 'Scripture', page: Scripture, icon: 'book-cross'},
  {name: 'Statistics', page: Statistics, icon: 'chart-bar'},
  {name: 'Settings', page: Settings, icon: 'cog'},
];

// These open inside whichever tab asks, so that Back leads where the user came from.
const PAGES_IN_TABS = {
  SermonDetail,
  SermonList,
  SermonVersions,
  ScriptureBook,
  ScriptureChapter,
  Churches,
  ChurchHistory,
  Tidy,
  RecentlyDeleted,
  RefusedChanges,
  Export,
  PublicProfile,
  ProfilePreview,
  Account,
  LostAccount,
  DeleteAccount,
};

// These cover the tab bar, so that a stray thumb cannot leave them.
const PAGES_OVER_TABS = {SermonEditor, Pulpit, EngagementForm, Import};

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
  Object.entries(pages).map(([name, page]) => (
    <Stack.Screen key={name} name={name} component={page} getId={IDS[name]} />
  ));

function TabStack(props) {
  const {name, page} = TABS.find(
    (tab) => `${tab.name}Tab` === props.route.name,
  );
  return (
    <Stack.Navigator {...stackProps}>
      {screensOf({[name]: page, ...PAGES_IN_TABS})}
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
        {/* Study help opens a sermon, and what that leads to, over the Editor. */}
        {screensOf({Tabs, ...PAGES_OVER_TABS, ...PAGES_IN_TABS})}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
