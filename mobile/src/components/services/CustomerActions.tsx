import { mayWithdraw, type ServiceOrder, serviceOrderRoutes as routes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { serviceStrings as words } from '../../strings/services';
import { tehranToday } from '../../utils/today';
import { Row } from '../common';
import { StepButton } from '../orders/StepButton';

export function customerActions(order: ServiceOrder): ReactElement | null {
  const { id, status, quote } = order;
  const input = { params: { id } };
  if (status === 'quoted' && quote !== null) {
    return (
      <Row gap={8} align="end">
        <StepButton
          flex
          icon="checkmark"
          route={routes.accept}
          input={{ ...input, body: { quote } }}
          words={{ ...words.accept, title: words.accept.title(quote) }}
        />
        <StepButton destructive route={routes.decline} input={input} words={words.decline} />
      </Row>
    );
  }
  if (status === 'delivered')
    return <StepButton hue="emerald" route={routes.close} input={input} words={words.close} />;
  if (!mayWithdraw(order, tehranToday())) return null;
  return <StepButton destructive route={routes.withdraw} input={input} words={words.withdraw} />;
}
