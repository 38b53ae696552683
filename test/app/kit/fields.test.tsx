import { parseNumber, resolvePlace } from '@pargar/persian';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  CodeField,
  DateField,
  Form,
  MoneyField,
  NumberField,
  PlaceField,
  PlacesField,
  SelectField,
  TextField,
} from '../../../mobile/src/components/common';
import { formResolver } from '../../../mobile/src/utils/formResolver';
import { press, renderField, renderKit, type } from '../support/renderKit';

const leave = (label: string) => fireEvent(screen.getByLabelText(label), 'blur');

describe('NumberField', () => {
  it('takes all three digit sets and shows one', () => {
    const field = renderField('', (props) => <NumberField label="ولتاژ" {...props} />);
    type('ولتاژ', '٤۵6');
    expect(parseNumber(field.value)).toMatchObject({ value: 456 });
    expect(screen.getByLabelText('ولتاژ')).toHaveDisplayValue('۴۵۶');
  });

  it.each([
    ['۱۵', -15],
    ['+۱۵', -15],
    ['-15', 15],
    ['۱۵-', 15],
  ])('flips the sign of %s', async (typed, value) => {
    const field = renderField(typed, (props) => <NumberField label="a" signed {...props} />);
    await press('تغییر علامت a');
    expect(parseNumber(field.value)).toMatchObject({ value });
  });

  it.each(['7.25', '۷٫۲۵'])('reads the decimal mark of %s', (typed) => {
    const field = renderField('', (props) => <NumberField label="طول" {...props} />);
    type('طول', typed);
    expect(parseNumber(field.value)).toMatchObject({ value: 7.25 });
  });

  it.each(['1/2', '3/4', '۱/۸', '1/3', '5/16'])('settles each reading of %s with one tap', async (typed) => {
    const parsed = parseNumber(typed);
    const readings = parsed.kind === 'ambiguous' ? parsed.readings : [];
    const field = renderField(typed, (props) => <NumberField label="قطر" {...props} />);
    expect(screen.queryAllByRole('button')).toHaveLength(readings.length);
    for (const [index, { value }] of readings.entries()) {
      type('قطر', typed);
      fireEvent.press(screen.getAllByRole('button')[index]);
      expect(parseNumber(field.value)).toMatchObject({ kind: 'number', value });
    }
  });
});

describe('MoneyField', () => {
  it('turns toman into rials, echoes them in words, and groups them on leaving', () => {
    const field = renderField(null, (props) => <MoneyField label="قیمت" {...props} />);
    type('قیمت', '85000');
    expect(field.value).toBe(850_000);
    expect(screen.getByText('هشتاد و پنج هزار تومان')).toBeOnTheScreen();
    leave('قیمت');
    expect(screen.getByLabelText('قیمت')).toHaveDisplayValue('۸۵٬۰۰۰');
    type('قیمت', '');
    expect(field.value).toBeNull();
  });

  it('keeps what it cannot read, and names the cause only on leaving', () => {
    const field = renderField(850_000, (props) => <MoneyField label="قیمت" {...props} />);
    type('قیمت', '۱٫۵');
    expect(field.value).toBeNaN();
    expect(screen.queryByRole('alert')).toBeNull();
    leave('قیمت');
    expect(screen.getByRole('alert')).toHaveTextContent(/بدون ممیز/);
    expect(screen.getByLabelText('قیمت')).toHaveDisplayValue('۱٫۵');
  });
});

describe('DateField', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-01-08T09:00:00Z')));

  it.each(['۱۴۰۵/۱۰/۱۸', '1405-10-18', '۱۸ دی ۱۴۰۵'])('reads %s', (typed) => {
    const field = renderField(null, (props) => <DateField label="مهلت" {...props} />);
    type('مهلت', typed);
    expect(field.value).toBe('2027-01-08');
    expect(screen.getByText('جمعه ۱۸ دی ۱۴۰۵')).toBeOnTheScreen();
  });

  it.each([
    ['1405/12/30', /چنین روزی ندارد/],
    ['2027-01-07', /پس از آن/],
  ])('never passes %s off as a day', (typed, cause) => {
    const field = renderField(null, (props) => <DateField label="مهلت" min="2027-01-08" {...props} />);
    type('مهلت', typed);
    leave('مهلت');
    expect(z.iso.date().nullable().safeParse(field.value).success).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(cause);
  });

  it('picks from a calendar that stays between its limits', async () => {
    const field = renderField(null, (props) => (
      <DateField label="مهلت" min="2027-01-08" max="2027-03-20" {...props} />
    ));
    await press('تقویم مهلت');
    expect(screen.getByLabelText('پنجشنبه ۱۷ دی ۱۴۰۵')).toBeDisabled();
    expect(screen.getByLabelText('ماه قبل')).toBeDisabled();
    await press('سال بعد');
    expect(screen.getAllByRole('radio')).toHaveLength(29);
    expect(screen.getByLabelText('ماه بعد')).toBeDisabled();
    await press('شنبه ۲۹ اسفند ۱۴۰۵', 'radio');
    expect(field.value).toBe('2027-03-20');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('pickers', () => {
  it('search a long list of options', async () => {
    const options = [
      ...Array.from({ length: 12 }, (_, value) => ({ value, label: `گزینه ${value}` })),
      { value: 99, label: 'نقشه‌کشی' },
    ];
    const field = renderField(null, (props) => <SelectField label="دسته" options={options} {...props} />);
    await press('دسته: انتخاب کنید');
    type('جست‌وجو', 'نقشه كش');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await press('نقشه‌کشی', 'radio');
    expect(field.value).toBe(99);
  });

  it('find a city typed with Arabic letters', async () => {
    const field = renderField(null, (props) => <PlaceField label="شهر" {...props} />);
    await press('شهر: انتخاب کنید');
    type('جست‌وجوی شهر', 'كرج');
    await press('کرج', 'radio');
    expect(field.value).toBe(resolvePlace('کرج')!.code);
  });

  it('collect cities and provinces, and drop one by its chip', async () => {
    const field = renderField(null, (props) => <PlacesField label="شهرها" {...props} />);
    await press(/^شهرها/);
    await press('شیراز', 'checkbox');
    type('جست‌وجوی شهر یا استان', 'گیلان');
    await press('همهٔ شهرهای استان', 'checkbox');
    await press('تأیید');
    expect(field.value).toEqual({ cities: [resolvePlace('شیراز')!.code], provinces: ['gilan'] });
    await press('برداشتن شیراز');
    expect(field.value).toEqual({ cities: [], provinces: ['gilan'] });
  });
});

it.each(['۰۴۸۲۱۳', '٠٤٨ ٢١٣', 'تا ۵ دقیقه: 048213'])('reads the code in %s', (typed) => {
  const onComplete = jest.fn();
  renderField('', (props) => <CodeField label="کد" onComplete={onComplete} {...props} />);
  type('کد', typed);
  type('کد', '0482139');
  expect(onComplete.mock.calls).toEqual([['048213']]);
});

it('counts text past its limit, and cuts none of it', () => {
  renderField('', (props) => <TextField label="عنوان" maxLength={5} {...props} />);
  type('عنوان', 'استاتیک');
  expect(screen.getByLabelText('عنوان')).not.toHaveProp('maxLength');
  expect(screen.getByText(/۷ از ۵/)).toBeOnTheScreen();
});

it('binds fields to a form, with each error beside its field', async () => {
  const schema = z.object({ title: z.string().min(1), pay: z.int().nullable(), kind: z.string().nullable() });
  const onValid = jest.fn();
  function Ad() {
    const { control, handleSubmit } = useForm({
      defaultValues: { title: '', pay: null, kind: 'full' },
      resolver: formResolver(schema),
    });
    return (
      <>
        <Form.Text control={control} name="title" label="عنوان" />
        <Form.Money control={control} name="pay" label="حقوق" optional />
        <Form.Choice
          control={control}
          name="kind"
          label="نوع"
          optional
          options={[{ value: 'full', label: 'تمام‌وقت' }]}
        />
        <Button label="ثبت" onPress={handleSubmit((values) => onValid(values))} />
      </>
    );
  }
  renderKit(<Ad />);
  type('حقوق', 'توافقی');
  await press('ثبت');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(screen.getByText(/مبلغ را با رقم/)).toBeOnTheScreen();

  type('عنوان', 'ناظر');
  type('حقوق', '۳۰٬۰۰۰٬۰۰۰');
  await press('تمام‌وقت', 'radio');
  await press('ثبت');
  expect(onValid.mock.calls).toEqual([[{ title: 'ناظر', pay: 300_000_000, kind: null }]]);
});
