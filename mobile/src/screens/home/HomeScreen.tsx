import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';

export function HomeScreen(): ReactElement {
  return <Screen header={<AppHeader />} />;
}
