import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { Loaded, localList, PagedList, Text } from '../../../mobile/src/components/common';
import { pass, press, renderKit } from '../support/renderKit';

const refresh = jest.fn();
const loadMore = jest.fn();
const items = [
  { id: 'a', title: 'استاتیک' },
  { id: 'b', title: 'دینامیک' },
  { id: 'c', title: 'سیالات' },
];

const list = (state: object, columns?: 2) => (
  <PagedList
    list={{ ...localList(items), refresh, loadMore, ...state }}
    columns={columns}
    renderItem={({ title }) => <Text>{title}</Text>}
    empty={{ title: 'خالی است' }}
  />
);
const reachEnd = () => act(() => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());

beforeEach(() => {
  refresh.mockClear();
  loadMore.mockClear();
});

describe('PagedList', () => {
  it('never shows loading or a failure as an empty list', async () => {
    renderKit(list({ items: [], status: 'loading' }));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    screen.rerender(list({ items: [], status: 'error', error: 'پاسخی نرسید' }));
    expect(screen.queryByText('خالی است')).toBeNull();
    await press('تلاش دوباره');
    expect(refresh).toHaveBeenCalledTimes(1);
    screen.rerender(list({ items: [] }));
    expect(screen.getByText('خالی است')).toBeOnTheScreen();
  });

  it('survives a row that reports its size after the list has shrunk', () => {
    renderKit(list({}));
    let row = screen.getByText('سیالات');
    while (!row.props.onLayout) row = row.parent!;
    const { onLayout } = row.props;
    screen.rerender(list({ items: items.slice(0, 1) }));
    expect(() => onLayout({ nativeEvent: { layout: { width: 328, height: 80 } } })).not.toThrow();
  });

  it('keeps its rows when a refresh fails, and says how old they are offline', async () => {
    renderKit(list({ error: 'پاسخی نرسید' }, 2));
    expect(screen.getByText('سیالات')).toBeOnTheScreen();
    await press('تلاش دوباره');
    expect(refresh).toHaveBeenCalledTimes(1);
    screen.rerender(list({ offline: true, savedAt: Date.now() - 5 * 60_000 }));
    expect(screen.getByText(/۵ دقیقه پیش/)).toBeOnTheScreen();
  });

  it('waits for a tap after a page fails, and then asks for that page again', async () => {
    renderKit(list({ hasMore: true }));
    await pass(100);
    expect(loadMore).toHaveBeenCalledTimes(1);
    screen.rerender(list({ hasMore: true, error: 'پاسخی نرسید' }));
    reachEnd();
    expect(loadMore).toHaveBeenCalledTimes(1);
    await press('تلاش دوباره');
    expect(loadMore).toHaveBeenCalledTimes(2);
    expect(refresh).not.toHaveBeenCalled();
  });

  it('asks for no page offline, and offers it on reconnecting', async () => {
    renderKit(list({ hasMore: true, offline: true }));
    await pass(100);
    expect(loadMore).not.toHaveBeenCalled();
    screen.rerender(list({ hasMore: true }));
    await press('ادامهٔ فهرست');
    expect(loadMore).toHaveBeenCalled();
  });

  it('offers the page again after a drop that no reconnection follows', async () => {
    renderKit(list({ hasMore: true, offline: true }));
    await press('تلاش دوباره');
    expect(loadMore).toHaveBeenCalledTimes(1);
  });

  it('says how old an empty list is too', () => {
    renderKit(list({ items: [], offline: true, savedAt: Date.now() - 5 * 60_000 }));
    expect(screen.getByText(/۵ دقیقه پیش/)).toBeOnTheScreen();
  });

  it('mounts only the rows near the screen', async () => {
    renderKit(list({ items: Array.from({ length: 2000 }, (_, id) => ({ id, title: 'آگهی' })) }));
    await pass(100);
    expect(screen.getAllByText('آگهی').length).toBeLessThan(40);
  });
});

it('keeps loaded data beside an error, and explains being offline without any', () => {
  const loaded = (state: object) => (
    <Loaded
      query={{ status: 'error', error: 'پاسخی نرسید', offline: false, refreshing: false, refresh, ...state }}
    >
      {(title) => <Text>{title}</Text>}
    </Loaded>
  );
  renderKit(loaded({ data: 'استاتیک' }));
  expect(screen.getByText('استاتیک')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('پاسخی نرسید');
  screen.rerender(loaded({ offline: true }));
  expect(screen.getByText(/به اینترنت وصل شوید/)).toBeOnTheScreen();
});
