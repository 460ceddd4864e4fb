import { TextInput } from 'react-native';

// BottomSheetTextInput calls this method on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
