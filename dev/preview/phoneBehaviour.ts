import { I18nManager, TextInput } from 'react-native';

// react-native-web leaves these out, and the app's libraries read them while they load.
const constants = { isRTL: true, doLeftAndRightSwapInRTL: true };
Object.assign(I18nManager, constants, { getConstants: () => constants });
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
