export interface BrokerGateway {}
