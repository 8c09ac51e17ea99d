import {currentPhone} from '../jest/phone.js';

const STATUS_AVAILABLE = 2;
const TASK_ID = 'react-native-background-fetch';
let endTurn;

const untilFinished = (start) =>
  new Promise((resolve) => {
    endTurn = resolve;
    start();
  });

export default {
  NETWORK_TYPE_ANY: 1,
  async configure(config, onEvent, onTimeout) {
    currentPhone().runBackgroundFetch = ({timeout} = {}) =>
      untilFinished(() => (timeout ? onTimeout : onEvent)(TASK_ID));
    return STATUS_AVAILABLE;
  },
  registerHeadlessTask(task) {
    currentPhone().runHeadlessTask = ({timeout = false} = {}) =>
      untilFinished(() => task({taskId: TASK_ID, timeout}));
  },
  finish(taskId) {
    endTurn(taskId);
  },
  async stop() {
    currentPhone().runBackgroundFetch = null;
    return true;
  },
};
