export { BuyerExchange } from './buyer-exchange';
export { ExchangeStatus } from './exchange-status';
