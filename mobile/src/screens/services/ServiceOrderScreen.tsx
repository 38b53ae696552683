import { type Me, type ServiceOrder, serviceOrderRoutes, serviceTransitions } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components/common';
import { DecisionButton } from '../../components/moderation/DecisionButton';
import { AssignButton } from '../../components/services/AssignButton';
import { customerActions } from '../../components/services/CustomerActions';
import { ServiceDetails } from '../../components/services/ServiceDetails';
import { teamActions } from '../../components/services/TeamActions';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { orderName, orderStrings } from '../../strings/orders';
import { assignmentStrings } from '../../strings/services';

/** One person may be two parties, as a moderator who orders a translation is. */
function actionsFor(user: Me, order: ServiceOrder): ReactElement | null {
  const asCustomer = order.userId === user.id && customerActions(order);
  const asTeam = order.inTeam && teamActions(order);
  const assignable = user.role === 'moderator' && serviceTransitions.allows(order.status, 'submitted');
  if (!asCustomer && !asTeam && !assignable) return null;
  return (
    <>
      {assignable && <AssignButton order={order} />}
      {asTeam}
      {asCustomer}
    </>
  );
}

export function ServiceOrderScreen({ route: { params } }: ScreenProps<'ServiceOrder'>): ReactElement {
  const user = useUser();
  const query = useRead(serviceOrderRoutes.get, { params });
  const { data } = query;
  return (
    <Screen
      title={data ? orderName(data.number) : orderStrings.one}
      scroll
      refresh={query}
      footer={user && data && actionsFor(user, data)}
    >
      <Loaded query={query}>{(order) => <ServiceDetails order={order} />}</Loaded>
      {data && user?.role === 'moderator' && serviceTransitions.allows(data.status, 'closed') && (
        <DecisionButton
          destructive
          variant="outline"
          hue="red"
          route={serviceOrderRoutes.stop}
          id={data.id}
          words={assignmentStrings.stop}
        />
      )}
    </Screen>
  );
}
