import DatePicker from "./DatePicker.js";
import providerSignIn from "./providerSignIn.js";

export default { DatePicker, providerSignIn };
