import {createContext} from 'react';

/** One of `textLimits`, for all the text inside. Outside it, text grows without limit. */
export default createContext(undefined);
