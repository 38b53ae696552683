import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Image,
  KeyboardAvoidingView,
  Platform,
  Vibration,
  View,
} from 'react-native';
import {
  Button,
  Chip,
  ErrorBoundary,
  FigureCard,
  IconButton,
  ListCard,
  Picture,
  Screen,
  Segments,
  SettingsRow,
  Text,
} from '../../../mobile/src/components/common';
import { pass, press, renderKit } from '../support/renderKit';

const nothing = () => undefined;

describe('Text', () => {
  it.each([
    ['Persian text as it is', <Text>جزوه</Text>, 'جزوه'],
    ['a line that starts in Latin as right to left', <Text>ETABS مقدماتی</Text>, '\u200fETABS مقدماتی'],
    ['C++ in its own order', <Text>برنامه‌نویس C++</Text>, 'برنامه‌نویس \u2066C++\u2069'],
    ['a run that JSX split as one', <Text>دما {-10} °C</Text>, 'دما \u2066-۱۰ °C\u2069'],
    ['a formula left to right', <Text ltr>−۱ ± ۲i</Text>, '\u200f\u2066−۱ ± ۲i\u2069'],
  ])('draws %s', (_, element, drawn) => {
    renderKit(element);
    expect(screen.getByText(drawn)).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('shows Latin digits to someone who chose them', () => {
    renderKit(<Text>قسط ۹٬۱۶۷٫۵</Text>, 'latin');
    expect(screen.getByText('قسط 9,167.5')).toBeOnTheScreen();
  });

  it('gets its weight from the font file, and inherits it when nested', () => {
    renderKit(
      <Text variant="title">
        وزن <Text tone="muted">خالص</Text>
      </Text>,
    );
    expect(screen.getByText('وزن خالص')).toHaveStyle({
      fontFamily: 'Vazirmatn-ExtraBold',
      fontWeight: undefined,
    });
    expect(screen.getByText('خالص')).toHaveStyle({ fontFamily: undefined, fontSize: undefined });
  });
});

describe('controls', () => {
  it('have touch areas of 44', () => {
    renderKit(
      <>
        <Button variant="link" label="همه" onPress={nothing} />
        <IconButton icon="close" label="بستن" onPress={nothing} />
        <Chip label="برق" onPress={nothing} />
        <Segments options={[{ value: 'a', label: 'منابع' }]} value="a" onChange={nothing} />
      </>,
    );
    const controls = screen.getAllByRole(/button|tab/);
    expect(controls).toHaveLength(4);
    for (const control of controls) expect(control).toHaveStyle({ minHeight: 44, minWidth: 44 });
  });

  it('ignore a press while loading or disabled, and say why', async () => {
    const onPress = jest.fn();
    renderKit(
      <>
        <Button label="ارسال" loading onPress={onPress} />
        <Button label="خرید" disabledReason="موجود نیست" onPress={onPress} />
      </>,
    );
    for (const button of screen.getAllByRole('button')) await userEvent.press(button);
    expect(onPress).not.toHaveBeenCalled();
    expect(screen.getByText('موجود نیست')).toBeOnTheScreen();
  });

  it('vibrate on Android only', async () => {
    const onChange = jest.fn();
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    renderKit(<SettingsRow title="اعلان" toggle={{ value: false, onChange }} />);
    await press('اعلان', 'switch');
    expect(onChange).toHaveBeenCalledWith(true);
    expect(vibrate).not.toHaveBeenCalled();

    const android = jest.replaceProperty(Platform, 'OS', 'android');
    await press('اعلان', 'switch');
    android.restore();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it("keep a card's action outside the card's own button", () => {
    renderKit(
      <ListCard
        title="جزوه"
        onPress={nothing}
        action={<IconButton icon="download" label="دانلود" onPress={nothing} />}
      />,
    );
    expect(screen.getByRole('button', { name: 'جزوه' })).not.toContainElement(
      screen.getByLabelText('دانلود'),
    );
  });
});

it('shrinks a long figure to fit', () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
  renderKit(
    <>
      <FigureCard label="کوتاه" value="۲۱۲" />
      <FigureCard label="بلند" value="۹٬۱۶۷٬۹۹۹٬۱۶۷٬۹۹۹" unit="ریال" />
    </>,
  );
  for (const label of ['کوتاه', 'بلند'])
    fireEvent(screen.getByText(label), 'layout', { nativeEvent: { layout: { width: 256 } } });
  expect(screen.getByText(/۲۱۲/)).toHaveStyle({ fontSize: 32 });
  expect(screen.getByText(/۹۹۹/)).toHaveStyle({ fontSize: 22 });
});

it('drops a broken picture, and tries again when the row is reused for another', () => {
  renderKit(<Picture uri="https://pargar.test/a" />);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  screen.rerender(<Picture uri="https://pargar.test/b" />);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'https://pargar.test/b' });
});

it('lifts a screen and its footer by as much as the keyboard covers', async () => {
  renderKit(<Screen title="ارسال" scroll footer={<Button label="ثبت" onPress={nothing} />} />);
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0];
  fireEvent(frame(), 'layout', {
    persist: nothing,
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 760 } },
  });
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 460, height: 300 } }));
  await pass(0);
  expect(frame()).toHaveStyle({ paddingBottom: 300 });
  expect(frame()).toContainElement(screen.getByRole('button', { name: 'ثبت' }));
});

it('offers a retry in place of a screen that crashed', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(nothing);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>سالم</Text>;
  }
  renderKit(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  broken = false;
  await press('تلاش دوباره');
  log.mockRestore();
  expect(screen.getByText('سالم')).toBeOnTheScreen();
});
