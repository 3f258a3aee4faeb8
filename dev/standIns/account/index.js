import DatePicker from "./DatePicker.js";
import providerSignIn from "./providerSignIn.js";

export default { services: { DatePicker, providerSignIn } };
