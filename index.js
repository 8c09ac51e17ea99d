import {AppRegistry} from 'react-native';
import App from './App.js';
import app from './app.json';
import {createRuntime} from './data/createRuntime.js';
import {registerHeadlessSync} from './data/device/backgroundSync.js';
import {startCrashReports} from './data/device/crashReports.js';

startCrashReports();
const runtime = createRuntime();
registerHeadlessSync(runtime.syncWithoutScreen);
AppRegistry.registerComponent(app.name, () => () => <App runtime={runtime} />);
