import { post } from '@pargar/contract';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp, signedInDevice, user } from './support/renderApp';
import { pass, press } from './support/renderKit';
import { sampleOf } from './support/sampleReplies';

it('moves a newcomer to their own feed with a pull, once someone whom they follow has posted', async () => {
  let items: object[] = [];
  await renderApp(
    {
      'GET /me': user,
      'GET /posts': { items: [], nextCursor: null },
      'GET /feed': async () => ({ status: 200, data: { items, nextCursor: null } }),
    },
    await signedInDevice(user),
  );
  await press('شبکه', 'tab');
  await pass(100);
  expect(screen.getByRole('radio', { name: 'همهٔ پست‌ها' })).toBeChecked();

  items = [{ ...sampleOf(post), authorId: 'a friend', caption: 'نخستین پست' }];
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
  await pass(100);
  expect(screen.getByRole('radio', { name: 'دنبال‌شده‌ها' })).toBeChecked();
  expect(screen.getByText('نخستین پست')).toBeOnTheScreen();
});
