import { DeliveryScreen } from '../../screens/services/DeliveryScreen';
import { ServiceFormScreen } from '../../screens/services/ServiceFormScreen';
import { ServiceOrderScreen } from '../../screens/services/ServiceOrderScreen';
import { ServiceQueueScreen } from '../../screens/services/ServiceQueueScreen';
import { ServicesScreen } from '../../screens/services/ServicesScreen';
import { TeamConsoleScreen } from '../../screens/services/TeamConsoleScreen';
import { TeamsScreen } from '../../screens/services/TeamsScreen';
import type { ServiceRoutes } from '../routes/services';
import type { Screens } from './types';

export const serviceScreens: Screens<ServiceRoutes> = {
  Services: { component: ServicesScreen, link: 'services' },
  ServiceForm: { component: ServiceFormScreen },
  ServiceOrder: { component: ServiceOrderScreen, link: 'service-orders/:id' },
  Delivery: { component: DeliveryScreen },
  TeamConsole: { component: TeamConsoleScreen, link: 'team' },
  ServiceQueue: { component: ServiceQueueScreen },
  Teams: { component: TeamsScreen },
};
