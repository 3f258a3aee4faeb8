import uuid from "react-native-uuid";

export default function newId() {
    return uuid.v4();
}
