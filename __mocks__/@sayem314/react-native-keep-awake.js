import {useEffect} from 'react';
import {currentPhone} from '../../jest/phone.js';

export function useKeepAwake() {
  useEffect(() => {
    const phone = currentPhone();
    phone.isKeptAwake = true;
    return () => {
      phone.isKeptAwake = false;
    };
  }, []);
}
