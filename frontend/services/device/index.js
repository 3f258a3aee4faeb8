import storage from "@react-native-async-storage/async-storage";
import clock from "./clock.js";
import files from "./files.js";
import network from "./network.js";

export default { clock, files, network, storage };
