import { screen } from '@testing-library/react-native';
import { server } from './backend';
import { device } from './device';
import { fill, tap } from './openApp';

export async function askForCode(typedPhone) {
  await fill('Mobile number', typedPhone);
  await tap('Continue');
  await screen.findByText('Enter your code');
}

export async function signInOnScreen(phone) {
  await askForCode(phone);
  await fill('6-digit code', server.gateways.sms.codeFor(phone));
}

export async function openFromMenu(item) {
  await tap('Menu');
  await tap(item);
  await screen.findByRole('heading', { name: item });
}

/** Runs `steps` with the server stopped and the phone knowing that it is offline. */
export async function whileOffline(steps) {
  await server.kill();
  device.setOnline(false);
  try {
    await steps();
  } finally {
    await server.start();
    device.setOnline(true);
  }
}
