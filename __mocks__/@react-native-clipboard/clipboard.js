import {currentPhone} from '../../jest/phone.js';

export default {
  setString(text) {
    currentPhone().clipboard = text;
  },
};
