import account from "./account/index.js";
import device from "./device/index.js";
import files from "./files/index.js";
import insights from "./insights/index.js";
import maps from "./maps/index.js";
import media from "./media/index.js";
import recording from "./recording/index.js";
import social from "./social/index.js";
import watch from "./watch/index.js";

export default [device, account, recording, files, maps, media, social, watch, insights];
