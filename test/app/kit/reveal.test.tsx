import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { z } from 'zod';
import { Button, Form, Screen, Sheet, TextField } from '../../../mobile/src/components/common';
import { formResolver } from '../../../mobile/src/utils/formResolver';
import { press, renderKit, type } from '../support/renderKit';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const scrollView = () => screen.UNSAFE_getByType(ScrollView);
const resize = (height: number) => fireEvent(scrollView(), 'layout', { nativeEvent: { layout: { height } } });
const lyingAt = (top: number, height: number) => (_content, done) => done(0, top, 320, height);

beforeEach(() => scrollTo.mockClear());

it('brings the focused field of a long sheet back when the keyboard shrinks the sheet', () => {
  renderKit(
    <Sheet open onClose={jest.fn()} title="گزارش">
      <TextField label="توضیح" value="" onChange={jest.fn()} />
    </Sheet>,
  );
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout: lyingAt(340, 112) });
  resize(600);
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 460, height: 300 } }));
  resize(560);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  const [{ y }] = scrollTo.mock.lastCall!;
  expect([y <= 340, y + 300 >= 340 + 112]).toEqual([true, true]);
});

it.each(['Text', 'Select', 'Choice', 'MultiChoice', 'Place'] as const)(
  'scrolls a failed form back to its faulty %s field',
  async (kind) => {
    const Field = Form[kind];
    function Ad() {
      const { control, handleSubmit } = useForm({
        defaultValues: { kind: null, title: '' },
        resolver: formResolver(z.object({ kind: z.string(), title: z.string() })),
      });
      return (
        <Screen scroll footer={<Button label="ثبت" onPress={handleSubmit(jest.fn())} />}>
          <Field control={control} name="kind" label="نوع" options={[]} />
          <Form.Text control={control} name="title" label="عنوان" />
        </Screen>
      );
    }
    renderKit(<Ad />);
    jest.mocked(View.prototype.measureLayout).mockImplementation(lyingAt(200, 72));
    resize(500);
    fireEvent.scroll(scrollView(), { nativeEvent: { contentOffset: { y: 900 } } });
    type('عنوان', 'ناظر');
    await press('ثبت');
    const [{ y }] = scrollTo.mock.lastCall!;
    expect([y <= 200, y + 500 >= 200 + 72]).toEqual([true, true]);
  },
);
