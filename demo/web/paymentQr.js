import { encode, tag, withCrcTag } from 'promptparse';

/** A cab's fixed Bharat QR code, in EMV's tags. Its UPI address is at no real bank. */
export const paymentQrOf = ({ merchantId, plate }) =>
  withCrcTag(
    encode([
      tag('00', '01'),
      tag('01', '11'),
      tag('26', encode([tag('00', 'A000000524'), tag('01', merchantId)])),
      tag('52', '4121'),
      tag('53', '356'),
      tag('58', 'IN'),
      tag('59', `DEMO CAB ${plate}`),
      tag('60', 'DEMO'),
    ]),
    '63',
  );
