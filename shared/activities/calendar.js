export { addMonths, calendarDays } from "../time/months.js";
