import type { ServiceKind } from '@pargar/contract';

export type ServiceRoutes = {
  Services: undefined;
  ServiceForm: { kind: ServiceKind };
  ServiceOrder: { id: string };
  Delivery: { id: string };
  TeamConsole: undefined;
  ServiceQueue: undefined;
  Teams: undefined;
};
