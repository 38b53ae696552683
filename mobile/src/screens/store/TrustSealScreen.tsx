import { productRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Button, ErrorState, Notice, Screen, useToast } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { checkoutStrings } from '../../strings/orders';
import { storeStrings } from '../../strings/store';
import { radius } from '../../theme';

const words = storeStrings.seal;

export function TrustSealScreen(): ReactElement {
  const { device, http } = useServices();
  const [online, toast] = [useOnline(), useToast()];
  const [failed, setFailed] = useState(false);
  const uri = http.resolve(productRoutes.trustSeal.path);

  // The issuer checks the Referer, which a link that leaves the web view loses. Our own page keeps it.
  const openInBrowser = (): Promise<void> =>
    device.links.openInBrowser(uri).catch(() => toast(checkoutStrings.noBrowser, { kind: 'error' }));

  return (
    <Screen title={words.title} scroll>
      {failed || !online ? (
        <ErrorState
          message={words.failed}
          offline={!online}
          onRetry={() => {
            setFailed(false);
            device.network.recheck();
          }}
        />
      ) : (
        <>
          <Frame>
            <device.WebView
              source={{ uri }}
              accessibilityLabel={words.title}
              onError={() => setFailed(true)}
            />
          </Frame>
          <Notice hue="blue" message={words.hint} />
          <Button variant="tinted" icon="open-outline" label={words.open} onPress={openInBrowser} />
        </>
      )}
    </Screen>
  );
}

const Frame = styled(View)`
  height: 230px;
  overflow: hidden;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.well};
`;
