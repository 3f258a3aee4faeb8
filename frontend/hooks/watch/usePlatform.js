import { watchConnectionPath } from "../../../shared/watch/connection.js";
import { connectPlatform } from "../../logic/watch/platform.js";
import { getServices } from "../../state/services.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useAction from "../useAction.js";

/** The watch platform's `name`, the athlete's live `connection`, and the action that makes or renews it. */
export default function usePlatform() {
    const name = getServices().watchPlatform?.name;
    const { id } = useAthlete();
    return { name, connection: useDocument(name && watchConnectionPath(id)), connect: useAction(connectPlatform) };
}
