import { screen } from '@testing-library/react-native';
import { renderApp, user } from './support/renderApp';
import { pass, press, type } from './support/renderKit';

it("draws every tab with React Native's own components, with no server", async () => {
  await renderApp();
  for (const name of ['کتابخانه', 'فروشگاه', 'شبکه', 'ابزارها', 'خانه']) {
    await press(name, 'tab');
    await pass(100);
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.queryByText('مشکلی پیش آمد')).toBeNull();
  }
});

it('keeps the token in the keychain, and says so when the keychain refuses it', async () => {
  const device = await renderApp({
    'GET /config': { sms: true, payment: false, trustSeal: false },
    'POST /auth/otp/request': { expiresInSec: 300, resendInSec: 60 },
    'POST /auth/otp/verify': { token: 'token', user },
  });
  jest.spyOn(device.keychain, 'write').mockRejectedValueOnce(new Error('locked'));
  await press('حساب من');
  await press('ورود یا ثبت‌نام');
  await pass(100);
  type('شمارهٔ همراه', '09120000001');
  await press('دریافت کد ورود');
  type('کد ورود', '۰۴۸۲۱۳');
  expect(await screen.findByText(/ورود روی گوشی ذخیره نشد/)).toBeOnTheScreen();

  await pass(60_000);
  await press('ارسال دوبارهٔ کد');
  type('کد ورود', '۰۴۸۲۱۴');
  expect(await screen.findByText('سارا نمونه')).toBeOnTheScreen();
  expect(await device.keychain.read()).toBe('token');
});
