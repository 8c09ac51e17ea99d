/** React Native does not report a hardware keyboard's shortcuts. */
export const watchSaveKey = () => () => {};
