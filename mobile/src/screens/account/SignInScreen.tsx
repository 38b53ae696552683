import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { shellStrings } from '../../strings/shell';

export function SignInScreen(): ReactElement {
  return <Screen title={shellStrings.account} />;
}
