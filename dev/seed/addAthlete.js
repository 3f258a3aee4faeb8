import createAccount from "../../functions/src/account/createAccount.js";
import readDocument from "../../functions/src/common/readDocument.js";
import { athletePath } from "../../shared/account/paths.js";
import { DEMO_PASSWORD, USUAL_ATHLETE } from "../logins.js";

/** Signs a user up and onboards them through the real function. Returns their document, with `id` and `handle`. */
export default async function addAthlete(context, { email, ...fields }) {
    const { uid } = await context.auth.createUser({ email, password: DEMO_PASSWORD });
    await createAccount.run(context, { uid, input: createAccount.input.parse({ ...USUAL_ATHLETE, ...fields }) });
    return { ...(await readDocument(context.db, athletePath(uid))), handle: fields.handle };
}
