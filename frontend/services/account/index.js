import DatePicker from "./DatePicker.js";

export default { DatePicker };
