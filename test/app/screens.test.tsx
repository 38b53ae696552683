import { makeEntries, TOOLS } from '@pargar/calculators';
import { submissionRoutes } from '@pargar/contract';
import { StackActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ErrorState, Skeleton } from '../../mobile/src/components/common';
import { screens } from '../../mobile/src/navigation/stacks';
import { TabsWithSearch } from '../../mobile/src/navigation/tabs/TabsWithSearch';
import { jalaliToday } from '../../mobile/src/utils/today';
import { nativeFaults } from './support/nativeFaults';
import { renderApp, signedInDevice, user } from './support/renderApp';
import { pass } from './support/renderKit';
import { sampleOf, sampleServer, type Variant } from './support/sampleReplies';

type Visit = [name: string, params: object];

const id = '00000000-0000-4000-8000-000000000002';

/** Any other screen gets an `id`, with which a form edits an item. */
const paramsOf: Record<string, object> = {
  Contact: { channel: 'phone' },
  Follows: { id, side: 'followers', name: 'سارا' },
  Photo: { url: `/media/${id}` },
  Reader: { url: `/media/${id}`, title: 'استاتیک', bytes: 1000 },
  Review: sampleOf(submissionRoutes.queue.reply).items[0]!,
  ServiceForm: { kind: 'translation' },
  Skill: { id: 'AutoCAD' },
  SteelCompare: { ids: ['IPE180', 'IPE200'] },
  SteelSection: { id: 'IPE180' },
  Tool: { id: 'loan' },
  ToolGroup: { id: 'civil' },
};

const stackVisits = Object.keys(screens).map((name): Visit => [name, paramsOf[name] ?? { id }]);
const tabVisits = Object.entries({
  Library: ['materials', 'videos', 'magazines', 'jobs'],
  Store: [undefined],
  Social: ['feed', 'chats', 'groups'],
  ToolsTab: [undefined],
  Home: [undefined],
}).flatMap(([tab, segments]) =>
  segments.map((segment): Visit => ['Tabs', { screen: tab, params: { segment } }]),
);
const searchVisits = [{}, { q: 'تیرآهن' }, { q: 'بتن', scope: 'job' }].map((search): Visit => [
  'Tabs',
  { search },
]);
const toolVisits = TOOLS.flatMap((tool): Visit[] =>
  tool.kind === 'form'
    ? [['Tool', { id: tool.id, preset: makeEntries(tool.fields, jalaliToday(), tool.example) }]]
    : [],
);

async function faultsOnTour(visits: Visit[], variant: Variant) {
  const logged: string[] = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      // Redux's development checks also warn when the machine is slow.
      if (!/Middleware took \d+ms/.test(parts[0])) logged.push(parts.join(' ').slice(0, 500));
    });
  }
  const me = { ...user, role: 'moderator' };
  await renderApp(sampleServer(me, variant), await signedInDevice(me));
  const { navigation } = screen.UNSAFE_getByType(TabsWithSearch).props;

  const faults: string[] = [];
  for (const [name, params] of visits) {
    act(() =>
      navigation.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
      ),
    );
    // Twice, for a request that follows from a reply.
    await pass(50);
    await pass(50);
    const unloaded = [Skeleton, ErrorState].filter((state) => screen.UNSAFE_queryAllByType(state).length > 0);
    const found = [
      ...logged.splice(0),
      ...[screen.toJSON()!].flat().flatMap(nativeFaults),
      ...unloaded.map((state) => `shows ${state.name} in place of its content`),
    ];
    faults.push(...found.map((fault) => `${name} ${JSON.stringify(params).slice(0, 60)}: ${fault}`));
    if (name !== 'Tabs') act(() => navigation.dispatch(StackActions.popTo('Tabs')));
  }
  return faults;
}

afterEach(() =>
  [console.error, console.warn].forEach((spy) => jest.isMockFunction(spy) && spy.mockRestore()),
);

it.each<[string, Variant]>([
  ["others' items, every field filled", { turn: 1 }],
  ["the user's own items", { turn: 0, own: true }],
  ['as little as the contract allows', { turn: 2, sparse: true }],
])("draws every screen with React Native's own components: %s", async (_, variant) => {
  expect(await faultsOnTour([...stackVisits, ...tabVisits, ...searchVisits], variant)).toEqual([]);
});

it("draws every tool with its example's result", async () => {
  expect(await faultsOnTour(toolVisits, { turn: 0, sparse: true })).toEqual([]);
});

it('knows what only a browser draws', () => {
  const WebOnly = styled(View)`
    white-space: nowrap;
    width: 2em;
    margin-left: 4px;
  `;
  render(<WebOnly>{0}</WebOnly>);
  expect(nativeFaults(screen.toJSON())).toHaveLength(4);
});
