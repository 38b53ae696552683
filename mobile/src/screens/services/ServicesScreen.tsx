import { type ServiceKind, serviceKinds, serviceOrderRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import {
  FeatureBanner,
  localList,
  PagedList,
  Screen,
  SectionTitle,
  SettingsRow,
} from '../../components/common';
import { ServiceCard, serviceLooks } from '../../components/services/ServiceCard';
import { SignInInvitation } from '../../components/shell/SignInInvitation';
import { useList } from '../../hooks/useList';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { serviceStrings as words } from '../../strings/services';

export function ServicesScreen({ navigation }: ScreenProps<'Services'>): ReactElement {
  const { session } = useServices();
  const user = useUser();
  const list = useList(serviceOrderRoutes.list, {}, { skip: !user });
  const empty = { icon: 'briefcase-outline', hint: words.emptyHint } as const;

  async function order(kind: ServiceKind): Promise<void> {
    if (await session.require()) navigation.navigate('ServiceForm', { kind });
  }

  return (
    <Screen title={words.title}>
      <PagedList
        list={user ? list : localList(list.items)}
        header={
          <>
            <FeatureBanner {...words.banner} />
            {serviceKinds.map((kind) => (
              <SettingsRow
                key={kind}
                {...words.kinds[kind]}
                {...serviceLooks[kind]}
                onPress={() => order(kind)}
              />
            ))}
            {list.items.length > 0 && <SectionTitle title={words.mine} />}
          </>
        }
        renderItem={(item) => <ServiceCard order={item} />}
        empty={
          user ? (
            { ...empty, title: words.emptyTitle }
          ) : (
            <SignInInvitation {...empty} title={words.guestTitle} />
          )
        }
      />
    </Screen>
  );
}
