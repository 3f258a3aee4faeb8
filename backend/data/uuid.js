import library from "react-native-uuid";

// The package is CommonJS: Metro unwraps its default export, and Node, which runs this layer's tests, does not.
export default library.default ?? library;
