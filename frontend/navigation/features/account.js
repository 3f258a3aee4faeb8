import AccountDeletion from "../../screens/account/AccountDeletion.js";
import EditProfile from "../../screens/account/EditProfile.js";
import Onboarding from "../../screens/account/Onboarding.js";
import ResetPassword from "../../screens/account/ResetPassword.js";
import Settings from "../../screens/account/Settings.js";
import SignIn from "../../screens/account/SignIn.js";
import SignUp from "../../screens/account/SignUp.js";

export default {
    signedOutRoutes: [
        { name: "SignIn", component: SignIn, path: "sign-in" },
        { name: "SignUp", component: SignUp, path: "sign-up" },
        { name: "ResetPassword", component: ResetPassword, path: "reset-password" },
    ],
    onboardingRoutes: [{ name: "Onboarding", component: Onboarding, path: "welcome" }],
    routes: [
        { name: "Settings", component: Settings, path: "settings" },
        { name: "EditProfile", component: EditProfile, path: "settings/profile" },
        { name: "AccountDeletion", component: AccountDeletion, path: "settings/delete-account" },
    ],
};
