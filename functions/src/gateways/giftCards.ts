export interface GiftCardsGateway {}
