import { registerRootComponent } from "expo";
import App from "../App.js";
import listenForFixes from "../frontend/logic/recording/listenForFixes.js";
import { provideServices } from "../frontend/state/services.js";

export default function launch(services) {
    provideServices(services);
    listenForFixes(services);
    registerRootComponent(() => <App services={services} />);
}
