import {currentPhone} from '../../jest/phone.js';

const stateOf = ({isOnline}) => ({
  type: isOnline ? 'wifi' : 'none',
  isConnected: isOnline,
  isInternetReachable: isOnline,
  details: isOnline ? {isConnectionExpensive: false} : null,
});

export default {
  // The real one also drops every listener here.
  configure: jest.fn(() => currentPhone().networkListeners.clear()),
  addEventListener(listener) {
    const phone = currentPhone();
    const tell = () => listener(stateOf(phone));
    phone.networkListeners.add(tell);
    Promise.resolve().then(tell);
    return () => phone.networkListeners.delete(tell);
  },
};
