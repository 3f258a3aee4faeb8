import documents from "./documents.js";
import sharing from "./sharing.js";

export default { services: { documents, sharing } };
