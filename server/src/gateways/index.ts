import type { Settings } from '../settings';
import { createSmtpGateway, type MailGateway } from './mail';
import { createPaymentGateway, type PaymentGateway } from './payment';
import { createSmsGateway, type SmsGateway } from './sms';

/** The outside services. An optional one is missing when the operator has not set it up. */
export interface Gateways {
  mail: MailGateway;
  sms?: SmsGateway;
  payment?: PaymentGateway;
}

export function createGateways(settings: Settings): Gateways {
  return {
    mail: createSmtpGateway(settings),
    sms: settings.smsGatewayFile ? createSmsGateway(settings.smsGatewayFile) : undefined,
    payment: settings.paymentGatewayFile ? createPaymentGateway(settings.paymentGatewayFile) : undefined,
  };
}
