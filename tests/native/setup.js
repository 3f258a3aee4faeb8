// The libraries' own mocks of their native parts.
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// The compiled builds of these two have lost the worklet marks that Reanimated needs.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
    jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
// react-native-maps ships no mock, so only its native module is replaced.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

// A phone has no Buffer, and libraries that see one take the engine for Node.
globalThis.Buffer = undefined;
