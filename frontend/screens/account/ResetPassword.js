import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";

import sendResetLink from "../../../backend/auth/sendResetLink.js";
import { resetSchema } from "../../../shared/account/credentials.js";
import AuthSubmit from "../../components/account/AuthSubmit.js";
import Intro from "../../components/account/Intro.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import Screen from "../../components/common/Screen.js";
import TextField from "../../components/forms/TextField.js";
import useAuthForm from "../../hooks/account/useAuthForm.js";
import useGoBack from "../../hooks/useGoBack.js";

export default function ResetPassword({ route }) {
    const goBack = useGoBack();
    const [sentTo, setSentTo] = useState(null);

    async function send({ email }) {
        await sendResetLink(email);
        setSentTo(email);
    }
    const form = useAuthForm(resetSchema, send, route.params?.email);

    if (sentTo) {
        return (
            <Screen>
                <EmptyState
                    icon={MailCheck}
                    title="Check your inbox"
                    message={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
                    action={{ label: "Back to sign-in", onPress: goBack }}
                >
                    <Button variant="plain" label="Use another address" onPress={() => setSentTo(null)} />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen padded>
            <Intro title="Reset your password" message="We will send you a link to choose a new one." />
            <TextField
                control={form.control}
                name="email"
                label="E-mail"
                keypad="email"
                enterKeyHint="send"
                onSubmitEditing={form.submit}
            />
            <AuthSubmit form={form} label="Send link" />
        </Screen>
    );
}
