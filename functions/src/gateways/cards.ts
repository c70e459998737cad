export interface CardsGateway {}
