import { nothing } from '../http/schemaTypes.js';
import { deleteAccount } from './deleteAccount.js';
import { writeDeletionPage } from './writeDeletionPage.js';

export const erasureRoutes = [
  {
    call: 'DELETE /me',
    door: 'rider',
    summary: 'Erase the account, and cancel its rides booked ahead. Amounts and invoices stay',
    answer: nothing,
    act: deleteAccount,
  },
  {
    call: 'GET /delete-account',
    door: 'anyone',
    summary: 'How to delete an account: the address for an app store’s listing',
    page: true,
    act: ({ operator }) => writeDeletionPage(operator.company),
  },
];
