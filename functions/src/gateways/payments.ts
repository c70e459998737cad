export interface PaymentsGateway {}
