import DatePicker from "./DatePicker.js";

export default { services: { DatePicker } };
