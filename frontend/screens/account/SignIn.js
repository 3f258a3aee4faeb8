import { StyleSheet, View } from "react-native";

import signInWithPassword from "../../../backend/auth/signInWithPassword.js";
import signInWithProvider from "../../../backend/auth/signInWithProvider.js";
import { signInSchema } from "../../../shared/account/credentials.js";
import AuthSubmit from "../../components/account/AuthSubmit.js";
import CredentialFields from "../../components/account/CredentialFields.js";
import ProviderButton from "../../components/account/ProviderButton.js";
import WelcomeHero from "../../components/account/WelcomeHero.js";
import Button from "../../components/common/Button.js";
import Screen from "../../components/common/Screen.js";
import useAuthForm from "../../hooks/account/useAuthForm.js";

export default function SignIn({ navigation }) {
    const form = useAuthForm(signInSchema, signInWithPassword);
    const open = (route) => navigation.navigate(route, { email: form.getValues("email") });

    return (
        <Screen padded header={null}>
            <WelcomeHero />
            <CredentialFields form={form} />
            <AuthSubmit form={form} label="Sign in" />
            <ProviderButton onGrant={signInWithProvider} />
            <View style={styles.links}>
                <Button
                    variant="plain"
                    label="Forgot password?"
                    onPress={() => open("ResetPassword")}
                    style={styles.link}
                />
                <Button variant="plain" label="Create an account" onPress={() => open("SignUp")} style={styles.link} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
    link: { paddingHorizontal: 0 },
});
