export interface SmsGateway {}
