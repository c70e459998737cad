export interface GivingGateway {}
