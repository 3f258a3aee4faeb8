import { signInWithEmailAndPassword } from "firebase/auth";
import { connection } from "../connection.js";
import { throwAuthError } from "./authError.js";

export default function signInWithPassword({ email, password }) {
    return signInWithEmailAndPassword(connection.auth, email, password).catch(throwAuthError());
}
