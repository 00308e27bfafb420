// The sheet's own input follows a phone's keyboard, and throws on blur in a browser.
export { TextInput as SheetTextInput } from 'react-native';
