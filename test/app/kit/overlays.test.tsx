import BottomSheet from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import {
  Button,
  ReasonSheet,
  SelectField,
  Sheet,
  Text,
  useConfirm,
  useToast,
} from '../../../mobile/src/components/common';
import { pass, press, renderField, renderKit, type } from '../support/renderKit';

const heading = (name: string) => screen.queryByRole('heading', { name });

it("closes the top sheet first on Android's back button, and hides what lies beneath", async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set<() => unknown>();
  const subscribe = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const back = () => act(() => void expect([...listeners].pop()!()).toBe(true));

  renderField(true, ({ value, onChange }) => (
    <>
      <Text>فهرست</Text>
      <Sheet open={value} onClose={() => onChange(false)} title="فیلترها">
        <SelectField label="رشته" options={[]} value={null} onChange={jest.fn()} />
      </Sheet>
    </>
  ));
  await press(/^رشته/);
  expect(heading('فیلترها')).toBeNull();
  back();
  expect(heading('فیلترها')).toBeOnTheScreen();
  expect(screen.queryByText('فهرست')).toBeNull();
  back();
  expect(screen.getByText('فهرست')).toBeOnTheScreen();
  expect(listeners.size).toBe(0);
  await pass(1000);
  expect(screen.queryByText('فیلترها', { includeHiddenElements: true })).toBeNull();
  subscribe.mockRestore();
  android.restore();
});

it('closes a sheet that is dragged away', () => {
  const open = renderField(true, ({ value, onChange }) => (
    <Sheet open={value} onClose={() => onChange(false)} title="فیلترها">
      {null}
    </Sheet>
  ));
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
  expect(open.value).toBe(false);
});

it('requires a reason, and keeps it when saving fails', async () => {
  const onSubmit = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  function Rejection(props) {
    const [text, setText] = useState('');
    return <ReasonSheet {...props} value={text} onChange={setText} />;
  }
  const open = renderField(true, ({ value, onChange }) => (
    <Rejection
      open={value}
      onClose={() => onChange(false)}
      title="رد"
      presets={['تکراری است']}
      submitLabel="ثبت"
      onSubmit={onSubmit}
    />
  ));
  type('دلیل', '  ');
  await press('ثبت');
  expect(screen.getByRole('alert')).toHaveTextContent('دلیل را بنویسید.');

  type('دلیل', 'خوانا نیست ');
  await press('تکراری است', 'checkbox');
  await press('ثبت');
  expect(open.value).toBe(true);
  await press('ثبت');
  expect(onSubmit.mock.calls).toEqual([['خوانا نیست\nتکراری است'], ['خوانا نیست\nتکراری است']]);
  expect(open.value).toBe(false);
});

it('navigates from inside a sheet, which steps aside until its screen is back', async () => {
  const Stack = createNativeStackNavigator();
  const container = createNavigationContainerRef();
  function Gate() {
    const navigation = useNavigation();
    return <Button label="ورود" onPress={() => navigation.push('SignIn')} />;
  }
  const Post = () => (
    <Sheet open onClose={jest.fn()} title="گزارش">
      <Gate />
    </Sheet>
  );
  const SignIn = () => <Text>کد ورود</Text>;
  renderKit(
    <NavigationContainer ref={container}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Post" component={Post} />
        <Stack.Screen name="SignIn" component={SignIn} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await press('ورود');
  expect(screen.getByText('کد ورود')).toBeOnTheScreen();
  expect(heading('گزارش')).toBeNull();
  act(() => container.goBack());
  expect(heading('گزارش')).toBeOnTheScreen();
});

it('answers a confirmation, and shows a toast for a while', async () => {
  function Remove() {
    const confirm = useConfirm();
    const toast = useToast();
    const ask = async () => toast((await confirm({ title: 'حذف شود؟' })) ? 'حذف شد' : 'ماند');
    return <Button label="حذف" onPress={() => void ask()} />;
  }
  renderKit(<Remove />);
  await press('حذف');
  await press('انصراف');
  expect(screen.getByText('ماند')).toBeOnTheScreen();
  await press('حذف');
  await press('تأیید');
  expect(screen.getByText('حذف شد')).toBeOnTheScreen();
  await pass(3000);
  expect(screen.queryByText('حذف شد')).toBeNull();
});
