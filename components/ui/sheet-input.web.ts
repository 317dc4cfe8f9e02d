// A browser moves the page for its own keyboard, and the sheet's input calls an API that only phones have.
export { TextInput as SheetInput } from "react-native";
