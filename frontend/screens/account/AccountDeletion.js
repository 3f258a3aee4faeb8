import deleteAccount from "../../../backend/account/deleteAccount.js";
import reauthenticate from "../../../backend/auth/reauthenticate.js";
import { passwordSchema } from "../../../shared/account/credentials.js";
import AuthSubmit from "../../components/account/AuthSubmit.js";
import DeletionEffects from "../../components/account/DeletionEffects.js";
import PasswordField from "../../components/account/PasswordField.js";
import ProviderButton from "../../components/account/ProviderButton.js";
import Band from "../../components/common/Band.js";
import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import useAuthForm from "../../hooks/account/useAuthForm.js";
import useSignInDetails from "../../hooks/account/useSignInDetails.js";
import signOut from "../../logic/session/signOut.js";
import { confirm } from "../../state/overlayStore.js";
import { isRecording } from "../../state/recordingStore.js";
import { notifyDone } from "../../utils/notify.js";

async function deleteWith(proof) {
    if (isRecording()) throw new Error("Finish your recording before you delete your account.");
    await reauthenticate(proof);
    const agreed = await confirm({
        title: "Delete your account?",
        message: "Your whole training log goes with it. This cannot be undone.",
        confirmLabel: "Delete for good",
        cancelLabel: "Keep my account",
        destructive: true,
    });
    if (!agreed) return;
    await deleteAccount();
    await signOut({ accountDeleted: true });
    notifyDone("Your account has been deleted");
}

export default function AccountDeletion() {
    const signIn = useSignInDetails();
    const form = useAuthForm(passwordSchema, deleteWith);
    return (
        <Screen title="Delete account">
            <DeletionEffects />
            <Band title="Confirm that it is you">
                {!signIn && <Spinner />}
                {signIn?.hasPassword && (
                    <>
                        <PasswordField form={form} />
                        <AuthSubmit form={form} variant="destructive" label="Delete my account" />
                    </>
                )}
                {signIn?.hasPassword === false && (
                    <ProviderButton verb="Confirm" onGrant={(grant) => deleteWith({ grant })} />
                )}
            </Band>
        </Screen>
    );
}
