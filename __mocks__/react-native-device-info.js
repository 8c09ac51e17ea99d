import {currentPhone} from '../jest/phone.js';

export const getDeviceName = async () => currentPhone().name;
export const getModel = () => 'iPhone 15';
