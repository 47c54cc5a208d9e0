import { uploadReceived } from './arrivals';
import { getBuyerExchange } from './buyer-answers';
import { approveReceived, fileReceived, refuseReceived } from './decisions';
import { retryExchange } from './exchanges';
import { countInbox, getReceived, getReceivedXml, listInbox } from './inbox';
import { recordReceived } from './recording';
import { listTestReceptions } from './test-receptions';

export { receiveEcf, type Upload } from './arrivals';
export { receiveApproval } from './buyer-answers';
export { type Courier, createCourier } from './courier';
export { findReceiver, type Receiver } from './receiver';
export { grantToken, isPassValid, makeSeed } from './sign-in';

export const receivingHandlers = {
  commands: { recordReceived, approveReceived, refuseReceived, fileReceived, retryExchange },
  queries: { uploadReceived, listInbox, countInbox, getReceived, getReceivedXml, getBuyerExchange, listTestReceptions },
};
