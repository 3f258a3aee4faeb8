import createInboxPushGateway from "../../../backend/social/createInboxPushGateway.js";

export default { push: createInboxPushGateway() };
