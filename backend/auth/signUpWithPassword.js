import { createUserWithEmailAndPassword } from "firebase/auth";
import { connection } from "../connection.js";
import { throwAuthError } from "./authError.js";

export default function signUpWithPassword({ email, password }) {
    return createUserWithEmailAndPassword(connection.auth, email, password).catch(throwAuthError());
}
