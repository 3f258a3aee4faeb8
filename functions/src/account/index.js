import createAccount from "./createAccount.js";
import deleteAccount from "./deleteAccount.js";
import renameHandle from "./renameHandle.js";

export default { callables: { createAccount, renameHandle, deleteAccount } };
