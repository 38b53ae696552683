import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';

export function StoreScreen(): ReactElement {
  return <Screen header={<AppHeader />} />;
}
