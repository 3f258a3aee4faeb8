import signInWithProvider from "../../../backend/auth/signInWithProvider.js";
import signUpWithPassword from "../../../backend/auth/signUpWithPassword.js";
import { signUpSchema } from "../../../shared/account/credentials.js";
import AuthSubmit from "../../components/account/AuthSubmit.js";
import CredentialFields from "../../components/account/CredentialFields.js";
import Intro from "../../components/account/Intro.js";
import ProviderButton from "../../components/account/ProviderButton.js";
import Screen from "../../components/common/Screen.js";
import useAuthForm from "../../hooks/account/useAuthForm.js";

export default function SignUp({ route }) {
    const form = useAuthForm(signUpSchema, signUpWithPassword, route.params?.email);
    return (
        <Screen padded>
            <Intro
                title="Start your log"
                message="Only followers you approve see your training, unless you choose otherwise."
            />
            <CredentialFields form={form} isNew />
            <AuthSubmit form={form} label="Create account" />
            <ProviderButton onGrant={signInWithProvider} />
        </Screen>
    );
}
