import { toolsForField } from '@pargar/calculators';
import { homeRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components/common';
import { RunningDownload } from '../../components/downloads/RunningDownload';
import { HomeBanner } from '../../components/home/HomeBanner';
import { HomeShelves } from '../../components/home/HomeShelves';
import { Shortcuts } from '../../components/home/Shortcuts';
import { ApplicationCard } from '../../components/jobs/ApplicationCard';
import { OrderStrip } from '../../components/orders/OrderStrip';
import { ContinueReading } from '../../components/reader/ContinueReading';
import { QuoteStrip } from '../../components/services/ServiceCard';
import { AppHeader } from '../../components/shell/AppHeader';
import { ToolChips } from '../../components/tools/ToolChips';
import { useRead } from '../../hooks/useRead';
import { useAppSelector, usePreferences } from '../../hooks/useStore';
import { homeStrings as words } from '../../strings/home';

export function HomeScreen(): ReactElement {
  const { field, standing, placeCode } = usePreferences();
  const recentTools = useAppSelector((state) => state.tools.recent);
  const fieldTools = field ? toolsForField(field).map(({ id }) => id) : [];
  const home = useRead(
    homeRoutes.get,
    {
      query: {
        field: field ?? undefined,
        standing: standing ?? undefined,
        placeCode: placeCode ?? undefined,
      },
    },
    { keepPrevious: true },
  );
  const { freshJobs, unpaidOrder, waitingQuote, movedApplication } = home.data ?? {};

  return (
    <Screen header={<AppHeader />} scroll refresh={home}>
      <HomeBanner freshJobs={home.offline ? undefined : freshJobs} />
      <Shortcuts />
      {unpaidOrder && <OrderStrip order={unpaidOrder} />}
      {waitingQuote && <QuoteStrip order={waitingQuote} />}
      {movedApplication && <ApplicationCard application={movedApplication} />}
      <RunningDownload />
      <ContinueReading />
      <ToolChips title={words.recentTools} ids={recentTools} />
      <ToolChips tinted title={words.fieldTools} ids={fieldTools.filter((id) => !recentTools.includes(id))} />
      <Loaded query={home} skeleton="rows">
        {(data) => <HomeShelves home={data} />}
      </Loaded>
    </Screen>
  );
}
