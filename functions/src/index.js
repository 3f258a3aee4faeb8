import { initializeApp } from "firebase-admin/app";
import createContext from "./createContext.js";
import createFunctions from "./createFunctions.js";

// Exported as a group, so each function is deployed as "tercet-<name>".
export const tercet = createFunctions(createContext(initializeApp(), (name) => process.env[name]));
