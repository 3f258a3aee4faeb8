import clearExportsAtSignOut from "../../logic/files/clearExportsAtSignOut.js";
import { keepImport } from "../../logic/files/importControls.js";
import ExportDataScreen from "../../screens/files/ExportDataScreen.js";
import ImportScreen from "../../screens/files/ImportScreen.js";

export default {
    routes: [
        { name: "Import", component: ImportScreen, path: "import" },
        { name: "ExportData", component: ExportDataScreen, path: "settings/export" },
    ],
    whileSignedIn: [keepImport, clearExportsAtSignOut],
};
