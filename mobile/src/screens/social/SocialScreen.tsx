import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';

export function SocialScreen(): ReactElement {
  return <Screen header={<AppHeader />} />;
}
