import { getServices } from "../../state/services.js";
import { usePhoneHealthStore } from "../../state/watchStore.js";

/** Whether there is anything to connect: a platform that is set up, or a health store on this phone. */
export default function useHasSources() {
    return usePhoneHealthStore(({ isAvailable }) => isAvailable) || Boolean(getServices().watchPlatform);
}
